import { Row, RowGroup, Unread } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useRecorderHealth } from '@/hooks/recording/useRecorderHealth';
import { useNow } from '@/hooks/useNow';

/** When the sensors last reported, and what became of the last few possible drives. */
export function RecorderHistory() {
  const { words, formats } = useAppearance();
  const { health } = words.recording;
  const query = useRecorderHealth();
  const now = useNow(5000);
  if (!query.data) return <Unread query={query} />;

  const { lastActivityAt, lastFixAt, attempts } = query.data;
  const heard = (at: number | null) => (at === null ? health.never : formats.ago(at, now));
  return (
    <>
      <RowGroup label={health.sensors}>
        <Row icon="pulse-outline" title={health.motion} help={heard(lastActivityAt)} />
        <Row icon="navigate-outline" title={health.gps} help={heard(lastFixAt)} />
      </RowGroup>
      <RowGroup label={health.attempts}>
        {attempts.length === 0 && <Row {...health.noAttempts} />}
        {attempts.map(({ at, source, outcome }, index) => (
          <Row
            key={`${at}-${index}`}
            icon={
              outcome === 'kept' || outcome === 'keptAsPassenger' ? 'checkmark-circle-outline' : 'close-circle-outline'
            }
            title={health.outcomes[outcome]}
            help={`${formats.day(at)} ${formats.time(at)} · ${health.sources[source]}`}
          />
        ))}
      </RowGroup>
    </>
  );
}
