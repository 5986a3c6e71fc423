import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button, Card, Label, showToast, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space } from '@/theme';

/** iOS lets no app make an automation, so the driver is shown how. */
export function ShortcutsSetUp() {
  const text = useAppearance().words.recording.carConnect;

  function openShortcuts() {
    // A browser reports no failure for a link that nothing opens.
    if (Platform.OS === 'web') return showToast(text.shortcutsNeedsPhone);
    Linking.openURL('shortcuts://').catch(() => showToast(text.shortcutsMissing, 'bad'));
  }

  return (
    <Card>
      <Label role="heading">{text.shortcutsLabel}</Label>
      {text.shortcutsSteps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Txt ink="accentInk" weight={700}>
            {index + 1}
          </Txt>
          <Txt style={styles.words}>{step}</Txt>
        </View>
      ))}
      <Button icon="open-outline" label={text.openShortcuts} onPress={openShortcuts} />
    </Card>
  );
}

const styles = StyleSheet.create({ step: { flexDirection: 'row', gap: space.md }, words: { flex: 1 } });
