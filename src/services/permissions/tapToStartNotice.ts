import { z } from 'zod';
import type { TripSource } from '@/types/trip';
import { createSerial } from '@/utils/serial';
import { openStoredValue } from '../storage/storedValue';
import { noticeWords, reportNoticeFailure, type NoticeContext } from './noticeContext';

/** A control that opens the app sends its start a moment before the app is on screen. */
const OPENING_MS = 30_000;

const heldStartSchema = z.object({ at: z.number(), source: z.enum(['manual', 'control', 'carconnect']) }).nullable();

/** Holds a start that the system refused off screen, and carries it out at a tap, unless a stop comes first. */
export async function postTapToStartNotice(context: NoticeContext): Promise<void> {
  const { device, settings, recorder } = context;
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

  const withdraw = () =>
    inTurn(async () => {
      if (held.get()) await release();
    }).catch(reportNoticeFailure);

  async function hold(source: TripSource) {
    const wasOurRetry = isStarting;
    await inTurn(async () => {
      await held.update(() => ({ at: device.clock.now(), source: source === 'auto' ? 'manual' : source }));
      await device.notifier.show('tapToStart', noticeWords(context).notices.tapToStart);
    }).catch(reportNoticeFailure);
    // The app may have come on screen since the refusal.
    if (!wasOurRetry) void startIfWanted();
  }

  // Deleting the account and being signed out both return to onboarding.
  async function withdrawWithoutAccount() {
    if (!settings.get().isOnboarded) await withdraw();
  }

  await withdrawWithoutAccount();
  settings.subscribe(() => void withdrawWithoutAccount());
  recorder.onNews(async (news) => {
    if (news.type === 'started' || news.type === 'stopHeard') await withdraw();
    if (news.type === 'startRefused' && news.reason === 'needsForeground') await hold(news.source);
  });
  device.isForeground.subscribe(() => void startIfWanted());
  device.notifier.onTap((kind) => {
    if (kind !== 'tapToStart' || !held.get()) return;
    wasTapped = true;
    void startIfWanted();
  });
}
