import { z } from 'zod';
import { createSerial } from '@/utils/serial';
import { openStoredValue } from '../storage/storedValue';
import { noticeWords, reportNoticeFailure, type NoticeContext } from './noticeContext';

/** Says, once, that a permission went missing while the driver was not looking. */
export async function postLostPermissionNotice(context: NoticeContext): Promise<void> {
  const { device, settings, readiness, recorder } = context;
  // Stored, because Android kills the app when a permission is taken away.
  const wasArmed = await openStoredValue(device.keyValue, 'autoWasArmed', z.boolean(), false);
  const inTurn = createSerial();

  async function tell(headline: 'autoStopped' | 'notStarted') {
    const { fault } = readiness.get();
    if (!fault || device.isForeground.get()) return;
    const { notices, requirements } = noticeWords(context);
    const body = notices.openToMend(requirements[fault.requirement].fault);
    await device.notifier.show('permissionLost', { title: notices[headline], body });
  }

  const review = () =>
    inTurn(async () => {
      const { mode, canStartByItself } = readiness.allowance.get();
      if (canStartByItself === wasArmed.get()) return;
      if (canStartByItself) await device.notifier.dismiss('permissionLost');
      else if (mode === 'auto' && settings.get().isOnboarded) await tell('autoStopped');
      await wasArmed.update(() => canStartByItself);
    }).catch(reportNoticeFailure);

  readiness.follow(review);
  recorder.onNews(async (news) => {
    if (news.type !== 'startRefused' || news.reason !== 'notPermitted' || news.source === 'auto') return;
    if (settings.get().isOnboarded && !readiness.get().canRecord) await tell('notStarted').catch(reportNoticeFailure);
  });
  // On screen, Home's banner takes over.
  device.isForeground.subscribe(() => {
    if (device.isForeground.get()) device.notifier.dismiss('permissionLost').catch(reportNoticeFailure);
  });
  await review();
}
