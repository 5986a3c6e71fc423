import { carArtIdSchema, type CarArtId } from '@driving-tracker/contract';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';
import { CarArt } from './CarArt';

export function CarArtPicker({ value, onChange }: { value: CarArtId | null; onChange: (artId: CarArtId) => void }) {
  const { palette, words, hasLargeText } = useAppearance();
  const usual = { borderColor: palette.line, backgroundColor: palette.card };
  const chosen = { borderColor: palette.accent, backgroundColor: palette.accentWash };
  return (
    <View role="radiogroup" aria-label={words.car.artLabel} style={styles.grid}>
      {carArtIdSchema.options.map((artId) => (
        <Tap
          key={artId}
          role="radio"
          aria-checked={artId === value}
          onPress={() => onChange(artId)}
          style={[styles.choice, hasLargeText && styles.wide, artId === value ? chosen : usual]}
        >
          <CarArt artId={artId} width={104} />
          <Txt
            size="small"
            weight={artId === value ? 700 : 500}
            ink={artId === value ? 'accentInk' : 'softInk'}
            centred
          >
            {words.car.art[artId]}
          </Txt>
          {artId === value && (
            <View style={styles.mark}>
              <Icon name="checkmark-circle" color={palette.accentInk} />
            </View>
          )}
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  wide: { flexBasis: '100%' },
  mark: { position: 'absolute', top: space.xs, right: space.xs },
});
