import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row, RowGroup } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { Drive } from '@/hooks/drive/useDrive';
import { useTripActions } from '@/hooks/drive/useTripActions';
import { space } from '@/theme';
import { Breakdown } from './Breakdown';
import { EventList } from './EventList';
import { PassengerSwitch } from './PassengerSwitch';
import { RouteCard } from './RouteCard';
import { ScoreCard } from './ScoreCard';
import { TripActionSheet } from './TripActionSheet';

/** A tapped event is always in sight: the map stays put, or is scrolled back to when large text needs its room. */
export function DriveDetail({ drive }: { drive: Drive }) {
  const { words, hasLargeText } = useAppearance();
  const router = useRouter();
  const { trip, events } = drive;
  const actions = useTripActions(trip, () => router.dismissTo('/drives'));
  const [focusIndex, setFocusIndex] = useState(-1);
  const focus = events[focusIndex];
  const scroller = useRef<ScrollView>(null);
  const map = <RouteCard drive={drive} focus={focus && { event: focus, clear: () => setFocusIndex(-1) }} />;

  function showOnMap(index: number) {
    setFocusIndex(index);
    if (hasLargeText) scroller.current?.scrollTo({ y: 0 });
  }
  return (
    <>
      {!hasLargeText && <View style={styles.map}>{map}</View>}
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
        {hasLargeText && map}
        <ScoreCard trip={trip} />
        {trip.score !== null && (
          <EventList events={events} focus={focus} onFocus={(event) => showOnMap(events.indexOf(event))} />
        )}
        <Breakdown trip={trip} />
        <RowGroup>
          <PassengerSwitch isPassenger={trip.isPassenger} actions={actions} />
          <Row
            icon="share-outline"
            title={words.common.share}
            onPress={() => router.push(`/share?tripId=${trip.id}`)}
          />
          <Row icon="trash-outline" ink="bad" title={words.drive.remove.label} onPress={actions.askToDelete} />
        </RowGroup>
      </ScrollView>
      <TripActionSheet question={actions.question} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { padding: space.md, paddingBottom: space.sm },
  content: { padding: space.md, paddingTop: space.sm, paddingBottom: space.xl, gap: space.md },
});
