import type { Friend, FriendsBoard, PresenceStatus } from '@driving-tracker/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DriverRow, type Driver } from '@/components/league/DriverRow';
import { RowGroup, Segments, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';
import { rankFriends, type Measure } from './rankFriends';

const DOT_COLORS = { driving: 'good', parked: 'accent', idle: 'faint' } as const;

function Status({ status }: { status: PresenceStatus }) {
  const { palette, words } = useAppearance();
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: palette[DOT_COLORS[status]] }]} />
      <Txt size="caption" ink="softInk">
        {words.friends.statuses[status]}
      </Txt>
    </View>
  );
}

export function FriendsTable({ board, onChoose }: { board: FriendsBoard; onChoose: (driver: Driver) => void }) {
  const { words, formats } = useAppearance();
  const { common, friends } = words;
  const [measure, setMeasure] = useState<Measure>('distanceM');
  const show: Record<Measure, (driver: Friend) => string> = {
    distanceM: ({ distanceM }) => formats.distance(distanceM),
    score: ({ score }) => formats.score(score),
    streak: ({ streak }) => common.days(streak),
  };
  const segments = [
    { value: 'distanceM', label: common.distance },
    { value: 'score', label: common.driveScore },
    { value: 'streak', label: common.streak },
  ] as const;

  return (
    <>
      <Segments hideLabel label={friends.compareBy} segments={segments} value={measure} onChange={setMeasure} />
      <RowGroup label={measure === 'streak' ? friends.daysInARow : friends.thisWeek}>
        {rankFriends([board.me, ...board.friends], measure).map(({ driver, rank }) => (
          <DriverRow
            key={driver.userId}
            driver={driver}
            rank={rank}
            value={show[measure](driver)}
            isMe={driver === board.me}
            onChoose={onChoose}
          >
            {driver !== board.me && driver.status && <Status status={driver.status} />}
          </DriverRow>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: space.sm, height: space.sm, borderRadius: corner.pill },
});
