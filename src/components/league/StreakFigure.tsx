import { weekAt } from '@driving-tracker/contract';
import { StyleSheet, View } from 'react-native';
import { Chip, Figure, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useProfile } from '@/hooks/account/useProfile';
import { useNow } from '@/hooks/useNow';
import { NO_VALUE } from '@/i18n/formats';
import { space } from '@/theme';

export function StreakFigure() {
  const { common, league } = useAppearance().words;
  const { clock } = useServices().device;
  const now = useNow(60_000);
  const streak = useProfile().data?.streak;
  const isFreezeUsed = streak?.freezeUsedWeek === weekAt(now, clock.utcOffsetMin(now));
  return (
    <View style={styles.streak}>
      <Figure testID="streak" label={common.streak} value={streak ? common.days(streak.current) : NO_VALUE} />
      {streak && streak.best > 0 && (
        <Txt size="caption" ink="softInk">
          {league.bestStreak(common.days(streak.best))}
        </Txt>
      )}
      {isFreezeUsed && <Chip icon="snow-outline" tone="neutral" label={league.freezeUsed} />}
      {streak?.freezeAvailable && !isFreezeUsed && <Chip icon="snow-outline" label={league.freezeReady} />}
    </View>
  );
}

const styles = StyleSheet.create({ streak: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: space.xs } });
