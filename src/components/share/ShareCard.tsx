import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { CarArt } from '@/components/car/CarArt';
import { Label, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useSettings } from '@/hooks/useSettings';
import { space } from '@/theme';
import { cardThemes, type CardTheme } from '@/theme/cardThemes';

const CARD_WIDTH = 270;

/** No duration and no route: the one would give away speed, and the other a home. */
export interface CardContent {
  title: string;
  dates: string;
  distanceM: number;
  figures: { label: string; value: string }[];
}

/** A story-shaped picture. Its text ignores the phone's text size, so that the image always fits. */
export function ShareCard({ content, theme, ref }: { content: CardContent; theme: CardTheme; ref: Ref<View> }) {
  const { words, formats } = useAppearance();
  const { carArtId } = useSettings().settings;
  const { ground, ink, accent } = cardThemes[theme];
  const plain = { maxScale: 1, style: { color: ink } };
  const accented = { maxScale: 1, style: { color: accent } };
  return (
    <View ref={ref} collapsable={false} testID="share-card" style={[styles.card, { backgroundColor: ground }]}>
      <View>
        <Txt size="heading" {...plain}>
          {content.title}
        </Txt>
        <Txt size="small" {...plain}>
          {content.dates}
        </Txt>
      </View>
      <CarArt artId={carArtId} width={CARD_WIDTH - 2 * space.lg} />
      <View>
        <Txt size="hero" {...accented}>
          {formats.distanceValue(content.distanceM)}
          <Txt size="subheading" {...accented}>{` ${formats.units}`}</Txt>
        </Txt>
        {content.figures.map(({ label, value }) => (
          <View key={label} style={styles.figure}>
            <Txt size="small" {...plain}>
              {label}
            </Txt>
            <Txt size="heading" {...plain}>
              {value}
            </Txt>
          </View>
        ))}
      </View>
      <Label {...accented}>{words.common.appName}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    aspectRatio: 9 / 16,
    alignSelf: 'center',
    justifyContent: 'space-between',
    padding: space.lg,
  },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: space.xs },
});
