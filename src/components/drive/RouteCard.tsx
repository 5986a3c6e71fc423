import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Card, Icon, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { Drive } from '@/hooks/drive/useDrive';
import { space } from '@/theme';
import type { DriveEvent, RoutePoint } from '@/types/trip';
import { estimatedLengthM } from './map/geometry';
import { EndPin } from './map/Pins';
import { RouteMap } from './map/RouteMap';

const MAP_SHARE_OF_SCREEN = 0.26;

const hasPoints = (route: RoutePoint[]): route is [RoutePoint, ...RoutePoint[]] => route.length > 0;

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.key}>
      {children}
      <Txt size="caption" ink="softInk" style={styles.keyLabel}>
        {label}
      </Txt>
    </View>
  );
}

interface Props {
  drive: Drive;
  focus?: { event: DriveEvent; clear: () => void } | null;
}

export function RouteCard({ drive: { trip, route, events }, focus }: Props) {
  const { words, formats, hasLargeText } = useAppearance();
  const { map, events: eventWords } = words.drive;
  const height = Math.round(useWindowDimensions().height * MAP_SHARE_OF_SCREEN);
  if (!hasPoints(route)) {
    return (
      <Card>
        <Txt ink="softInk">{map.empty}</Txt>
      </Card>
    );
  }
  const estimatedM = estimatedLengthM(route);
  const label = focus ? map.showing(`${eventWords[focus.event.type]}, ${formats.time(focus.event.t)}`) : map.label;
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={label}>
        <RouteMap route={route} events={events} focus={focus?.event ?? null} height={height} />
      </View>
      {focus && (
        <Button
          look="inset"
          size="small"
          label={map.wholeRoute}
          onPress={focus.clear}
          style={hasLargeText ? styles.resetBeneath : styles.reset}
        />
      )}
      <View style={styles.legend}>
        <Key label={`${map.start} ${formats.time(trip.startedAt)}`}>
          <EndPin end="start" />
        </Key>
        <Key label={`${map.end} ${formats.time(trip.endedAt)}`}>
          <EndPin end="end" />
        </Key>
        {estimatedM > 0 && (
          <Key label={map.estimated(formats.distance(estimatedM))}>
            <Icon name="ellipsis-horizontal" size="sm" />
          </Key>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  reset: { position: 'absolute', top: space.sm, right: space.sm },
  resetBeneath: { margin: space.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  keyLabel: { flexShrink: 1 },
});
