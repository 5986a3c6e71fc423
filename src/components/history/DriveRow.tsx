import { localDateAt, type LocalDate } from '@driving-tracker/contract';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScoreRing } from '@/components/drive/ScoreRing';
import { TripActionSheet } from '@/components/drive/TripActionSheet';
import { Chip, Icon, IconTap, Tap, Txt, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTripActions } from '@/hooks/drive/useTripActions';
import { space } from '@/theme';
import type { FinishedTrip } from '@/types/trip';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  trip: FinishedTrip;
  today: LocalDate;
  /** A Delete button then stands in for the swipe. */
  isEditing: boolean;
}

export function DriveRow({ trip, today, isEditing }: Props) {
  const { palette, words, formats, hasLargeText } = useAppearance();
  const { history } = words;
  const router = useRouter();
  const { setPassenger, askToDelete, question } = useTripActions(trip);
  // In a browser, letting go of a dragged row also clicks whatever is under the mouse.
  const [isMoving, setIsMoving] = useState(false);
  const year = localDateAt(trip.endedAt, trip.utcOffsetMin).slice(0, 4);
  const dayAndTime = `${formats.day(trip.endedAt)} · ${formats.time(trip.endedAt)}`;
  const when = today.startsWith(year) ? dayAndTime : `${year} · ${dayAndTime}`;

  return (
    <>
      <SwipeToDelete onSwiped={askToDelete} onMoving={setIsMoving}>
        <View
          testID="drive-row"
          style={[
            styles.row,
            hasLargeText ? styles.stacked : styles.beside,
            { backgroundColor: palette.page, borderColor: palette.line },
          ]}
        >
          <Tap
            style={[styles.summary, hasLargeText ? styles.wide : styles.words]}
            onPress={() => !isMoving && router.push(`/drive/${trip.id}`)}
          >
            <ScoreRing score={trip.score} size={space.xxl} />
            <View style={styles.words}>
              <Wrap gap="sm">
                <Txt size="subheading">{formats.distance(trip.distanceM)}</Txt>
                {trip.isNew && <Chip label={history.new} />}
                {trip.isPassenger && <Chip tone="neutral" label={history.passenger} />}
              </Wrap>
              <Txt size="small" ink="softInk">
                {when}
              </Txt>
            </View>
          </Tap>
          {isEditing ? (
            <IconTap icon="trash-outline" label={history.deleteDrive(when)} onPress={askToDelete} />
          ) : (
            <Tap
              role="switch"
              aria-checked={trip.isPassenger}
              aria-label={history.passengerSwitch(when)}
              style={[styles.passenger, hasLargeText && styles.passengerBeneath]}
              onPress={() => !isMoving && setPassenger(!trip.isPassenger)}
            >
              <Icon
                name={trip.isPassenger ? 'checkbox' : 'square-outline'}
                color={trip.isPassenger ? palette.accentInk : palette.softInk}
              />
              <Txt size="caption" ink="softInk">
                {history.passenger}
              </Txt>
            </Tap>
          )}
        </View>
      </SwipeToDelete>
      <TripActionSheet question={question} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.md, borderBottomWidth: 1 },
  stacked: { alignItems: 'flex-end' },
  wide: { alignSelf: 'stretch' },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: 0 },
  words: { flex: 1 },
  passenger: { alignItems: 'center', justifyContent: 'center' },
  passengerBeneath: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
});
