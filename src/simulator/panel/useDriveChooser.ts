import { useEffect, useEffectEvent, useState } from 'react';
import { useObservable } from '@/hooks/useObservable';
import { buildDrive, SAMPLE_LEGS, type SampleName } from '../drives';
import { checkLogSize, readDriveLog } from '../logs/readDriveLog';
import type { PlayableEvent } from '../preview/player';
import { usePreview } from './usePreview';

export const MOST_DAYS_AGO = 365;

function parseDaysAgo(text: string): number | null {
  const days = Number(text.normalize('NFKC'));
  return Number.isInteger(days) && days >= 0 && days <= MOST_DAYS_AGO ? days : null;
}

function useFileDrop(onFile: (file: File) => unknown) {
  const onDrop = useEffectEvent((event: DragEvent) => {
    const file = event.dataTransfer?.files[0];
    if (!file) return;
    event.preventDefault();
    onFile(file);
  });
  useEffect(() => {
    const listening = new AbortController();
    addEventListener('dragover', (event) => event.preventDefault(), { signal: listening.signal });
    addEventListener('drop', (event) => onDrop(event), { signal: listening.signal });
    return () => listening.abort();
  }, []);
}

/** `showPanel` folds the panel away while a drive plays, and brings it back when it has something to say. */
export function useDriveChooser(showPanel: (isShown: boolean) => void) {
  const { phone, player } = usePreview();
  const playback = useObservable(player.playback);
  const [pace, setPace] = useState<'watch' | 'instant'>('watch');
  const [daysText, setDaysText] = useState('0');
  const [fileError, setFileError] = useState<string | null>(null);
  const [played, setPlayed] = useState(0);
  const daysAgo = parseDaysAgo(daysText);

  async function play(log: PlayableEvent[]) {
    if (daysAgo === null) return showPanel(true);
    setFileError(null);
    showPanel(false);
    await player.play(log, { daysAgo, isInstant: pace === 'instant' });
    setPlayed((count) => count + 1);
  }

  /** Each sample sets off from where the last drive ended, on roads of its own. */
  function playSample(name: SampleName) {
    const now = phone.clock.now();
    const from = phone.position.get() ?? undefined;
    void play(buildDrive({ startAt: now, seed: played + 1, from, legs: SAMPLE_LEGS[name] }).events);
  }

  async function playFile(file: File) {
    try {
      checkLogSize(file.size);
      await play(readDriveLog(await file.text()));
    } catch (error) {
      setFileError(error instanceof Error ? error.message : String(error));
      showPanel(true);
    }
  }

  useFileDrop(playFile);

  const canPlay = daysAgo !== null && playback.state !== 'playing';
  return { playback, played, canPlay, pace, setPace, daysText, setDaysText, daysAgo, fileError, playSample, playFile };
}

export type DriveChooser = ReturnType<typeof useDriveChooser>;
