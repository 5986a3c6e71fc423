import { outcomeSchema, type Standing } from '@driving-tracker/contract';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, RowGroup } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space, toneColors } from '@/theme';
import { DriverRow, type Driver } from './DriverRow';
import { ZONE_LOOKS } from './LeagueChips';

interface Props {
  standings: Standing[];
  me: Standing | null;
  onChoose: (driver: Driver) => void;
}

export function LeagueTable({ standings, me, onChoose }: Props) {
  const { palette, words, formats } = useAppearance();
  return outcomeSchema.options.map((zone) => {
    const members = standings.filter((standing) => standing.zone === zone);
    if (members.length === 0) return null;
    const { ink } = toneColors(palette, ZONE_LOOKS[zone].tone);
    return (
      <View key={zone} testID={`zone-${zone}`} style={styles.zone}>
        <View style={styles.heading}>
          <Icon name={ZONE_LOOKS[zone].icon} size="sm" color={ink} />
          <Label role="heading" style={[styles.name, { color: ink }]}>
            {words.league.zones[zone]}
          </Label>
        </View>
        <RowGroup>
          {members.map((standing) => (
            <DriverRow
              key={standing.userId}
              driver={standing}
              rank={standing.rank}
              value={formats.distance(standing.distanceM)}
              isMe={standing === me}
              onChoose={onChoose}
            />
          ))}
        </RowGroup>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  zone: { gap: space.sm },
  name: { flexShrink: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
