import { useEffect } from 'react';
import { showToast } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';

/** Says why a trip was not started or not kept. A short trip that ended by itself passes in silence. */
export function useRecorderMessages(): void {
  const { recorder, readiness, device } = useServices();
  const { recording } = useAppearance().words;

  useEffect(() => {
    // Off screen a toast would go unseen, so the last one waits for the driver.
    let waiting: Parameters<typeof showToast> | null = null;
    function flush() {
      if (!waiting || !device.isForeground.get()) return;
      showToast(...waiting);
      waiting = null;
    }

    const stopWatching = device.isForeground.subscribe(flush);
    const stopListening = recorder.onNews((news) => {
      if (news.type === 'started') waiting = null;
      if (news.type === 'discarded' && (news.stoppedByUser || news.reason !== 'tooShort')) {
        waiting = [recording.discarded[news.reason], news.reason === 'tooShort' ? 'accent' : 'bad'];
      }
      if (news.type === 'startRefused' && news.reason === 'notPermitted' && news.source !== 'auto') {
        const { fault } = readiness.get();
        const cause = fault?.stake === 'recording' ? recording.requirements[fault.requirement].fault : null;
        waiting = [recording.notStarted(cause ?? recording.refusedByPhone), 'bad'];
      }
      flush();
    });
    return () => {
      stopWatching();
      stopListening();
    };
  }, [recorder, readiness, device, recording]);
}
