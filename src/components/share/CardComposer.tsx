import { ScrollView, StyleSheet } from 'react-native';
import { PremiumSegments } from '@/components/premium/PremiumSegments';
import { Button, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { FREE_THEME, useShareCard } from '@/hooks/share/useShareCard';
import { space } from '@/theme';
import { cardThemes, type CardTheme } from '@/theme/cardThemes';
import { ShareCard, type CardContent } from './ShareCard';

const THEMES = Object.keys(cardThemes) as CardTheme[];

export function CardComposer({ content }: { content: CardContent }) {
  const text = useAppearance().words.history.share;
  const { cardRef, theme, setTheme, share, isSharing } = useShareCard();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <PremiumSegments
          label={text.theme}
          segments={THEMES.map((value) => ({ value, label: text.themes[value] }))}
          free={FREE_THEME}
          value={theme}
          onChange={setTheme}
        />
        <ShareCard ref={cardRef} content={content} theme={theme} />
        <Txt size="small" ink="softInk" centred>
          {text.note}
        </Txt>
      </ScrollView>
      <Button icon="share-outline" label={text.action} busy={isSharing} style={styles.action} onPress={share} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md, gap: space.md },
  action: { margin: space.md },
});
