import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** The phone's time, read again every `intervalMs` and on coming back to the foreground. */
export function useNow(intervalMs: number): number {
  const { clock, isForeground } = useServices().device;
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const refresh = () => setNow(clock.now());
    const timer = setInterval(refresh, intervalMs);
    const unsubscribe = isForeground.subscribe(refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, isForeground, intervalMs]);
  return now;
}
