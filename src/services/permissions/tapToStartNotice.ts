import { z } from 'zod';
import { createSerial } from '@/utils/serial';
import type { RecorderNews } from '../recorder/types';
import { openStoredValue } from '../storage/storedValue';
import { noticeWords, reportNoticeFailure, type NoticeContext } from './noticeContext';

/** A control that opens the app sends its start a moment before the app is on screen. */
const OPENING_MS = 30_000;

const heldStartSchema = z.object({ at: z.number(), source: z.enum(['manual', 'control', 'carconnect']) }).nullable();

/** Holds a start that the system refused off screen, and carries it out when the driver taps the notice. */
export async function postTapToStartNotice(context: NoticeContext): Promise<void> {
  const { device, recorder } = context;
  // Stored, because the tap may launch a new process, and is then reported again at later launches.
  const held = await openStoredValue(device.keyValue, 'heldStart', heldStartSchema, null);
  const inTurn = createSerial();
  let wasTapped = false;
  let isStarting = false;

  async function release() {
    wasTapped = false;
    await device.notifier.dismiss('tapToStart');
    await held.reset();
  }

  const startIfWanted = () =>
    inTurn(async () => {
      const start = held.get();
      if (!start || !device.isForeground.get()) return;
      if (!wasTapped && device.clock.now() - start.at > OPENING_MS) return;
      await release();
      isStarting = true;
      await recorder.command('start', start.source).finally(() => (isStarting = false));
    }).catch(reportNoticeFailure);

  async function hear(news: RecorderNews) {
    if (news.type === 'started' && held.get()) return release();
    if (news.type !== 'startRefused' || news.reason !== 'needsForeground') return;
    const wasOurRetry = isStarting;
    await held.update(() => ({ at: device.clock.now(), source: news.source === 'auto' ? 'manual' : news.source }));
    await device.notifier.show('tapToStart', noticeWords(context).notices.tapToStart);
    // The app may have come on screen since the refusal.
    if (!wasOurRetry) void startIfWanted();
  }

  recorder.onNews((news) => hear(news).catch(reportNoticeFailure));
  device.isForeground.subscribe(() => void startIfWanted());
  device.notifier.onTap((kind) => {
    if (kind !== 'tapToStart' || !held.get()) return;
    wasTapped = true;
    void startIfWanted();
  });
}
