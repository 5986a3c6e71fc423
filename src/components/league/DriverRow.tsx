import type { Standing } from '@driving-tracker/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CarImage } from '@/components/car/CarImage';
import { Tap, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { NO_VALUE } from '@/i18n/formats';
import { space } from '@/theme';

export type Driver = Pick<Standing, 'userId' | 'handle' | 'carArtId' | 'carPhotoUrl'>;

interface Props {
  driver: Driver;
  rank: number | null;
  value: string;
  isMe: boolean;
  onChoose: (driver: Driver) => void;
  children?: ReactNode;
}

/** A line of the league table or the friends board. Another driver's opens what can be done about them. */
export function DriverRow({ driver, rank, value, isMe, onChoose, children }: Props) {
  const { palette, words, hasLargeText } = useAppearance();
  const content = (
    <>
      <View style={[styles.place, !hasLargeText && styles.beside]}>
        <Txt size="small" ink="softInk" weight={600} centred style={styles.rank}>
          {rank ?? NO_VALUE}
        </Txt>
        <CarImage carArtId={driver.carArtId} carPhotoUrl={driver.carPhotoUrl} width={space.xxl} />
      </View>
      <View style={styles.words}>
        <View style={styles.name}>
          <Txt weight={isMe ? 700 : 500} ink={driver.handle === null ? 'softInk' : 'ink'}>
            {driver.handle ?? words.league.hiddenDriver}
          </Txt>
          {isMe && <Txt size="caption">{words.league.you}</Txt>}
          {children}
        </View>
        <Txt weight={600} style={styles.value}>
          {value}
        </Txt>
      </View>
    </>
  );
  if (isMe) {
    return (
      <View accessible testID="my-row" style={[styles.row, { backgroundColor: palette.accentWash }]}>
        {content}
      </View>
    );
  }
  return (
    <Tap testID="driver-row" onPress={() => onChoose(driver)} style={styles.row}>
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: space.xxl + space.sm,
    padding: space.sm,
    paddingRight: space.md,
  },
  rank: { minWidth: space.lg },
  place: { alignItems: 'center', columnGap: space.sm },
  beside: { flexDirection: 'row' },
  // The figure drops beneath a long handle, and does not squeeze it.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { maxWidth: '100%' },
  value: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
