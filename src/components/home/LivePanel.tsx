import { Card, Chip, Figure, Txt, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useRecorderStatus } from '@/hooks/recording/useRecorderStatus';
import { useNow } from '@/hooks/useNow';
import { stopwatch } from './stopwatch';

export function LivePanel() {
  const { palette, words, formats } = useAppearance();
  const { live } = words.home;
  const now = useNow(1000);
  const trip = useRecorderStatus((status) => status.live);
  if (!trip) return null;
  return (
    <Card style={{ borderColor: palette.accent }}>
      <Wrap gap="sm">
        <Chip icon="radio-button-on" tone="good" label={live.recording} />
        {!trip.hasSignal && <Chip icon="locate-outline" tone="warning" label={live.noSignal} />}
      </Wrap>
      <Wrap>
        <Figure
          testID="live-distance"
          label={words.common.distance}
          value={formats.distanceValue(trip.distanceM)}
          unit={formats.units}
          size="display"
          ink="accentInk"
        />
        <Figure testID="live-time" label={live.elapsed} value={stopwatch(now - trip.startedAt)} size="display" />
      </Wrap>
      <Txt size="small" ink="softInk">
        {live.help}
      </Txt>
    </Card>
  );
}
