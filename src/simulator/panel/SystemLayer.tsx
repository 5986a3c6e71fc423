import { StyleSheet, View } from 'react-native';
import { Button, Card, IconTile, Label, Txt } from '@/components/ui';
import { useObservable } from '@/hooks/useObservable';
import { corner, space } from '@/theme';
import { answersTo } from '../phone/prompts';
import type { Prompt } from '../phone/simulatedPermissions';
import { Notices } from './Notices';
import { usePreview } from './usePreview';

function PermissionPrompt({ prompt }: { prompt: Prompt }) {
  const { phone, words, palette } = usePreview();
  const { platform } = useObservable(phone.system);
  const { once, approximate, [prompt.kind]: question } = words.prompts[platform];
  const labels = { once, approximate, ...question };
  return (
    <View style={[styles.cover, { backgroundColor: `${palette.scrim}b3` }]}>
      <Card role="alertdialog" aria-label={question.title} style={[styles.prompt, { backgroundColor: palette.bar }]}>
        <Label centred>{words.promptLabel[platform]}</Label>
        <Txt centred weight={600} style={styles.question}>
          {question.title}
        </Txt>
        {answersTo(prompt.kind).map((answer) => (
          <View key={answer} testID={`prompt-${answer}`}>
            <Button look="inset" label={labels[answer]} onPress={() => prompt.answer(answer)} />
          </View>
        ))}
      </Card>
    </View>
  );
}

function LockScreen() {
  const { phone, words, palette } = usePreview();
  const { level } = useObservable(phone.requested);
  return (
    <View testID="lock-screen" style={[styles.cover, { backgroundColor: palette.bar }]}>
      <View style={styles.lock}>
        <IconTile name="lock-closed-outline" size="xl" />
        <Txt centred size="subheading">
          {words.locked.title}
        </Txt>
        <Txt ink="softInk">{words.levels[level]}</Txt>
      </View>
      <Notices />
      <Button look="outlined" label={words.locked.open} onPress={() => phone.isForeground.set(true)} />
    </View>
  );
}

/** What the system draws over the app. */
export function SystemLayer() {
  const { phone } = usePreview();
  const prompt = useObservable(phone.prompt);
  const isForeground = useObservable(phone.isForeground);
  if (isForeground && !prompt) return null;
  return <div className="phone-system">{prompt ? <PermissionPrompt prompt={prompt} /> : <LockScreen />}</div>;
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: 'center', padding: space.xl, gap: space.lg },
  prompt: { gap: space.sm, borderRadius: corner.sheet },
  question: { marginBottom: space.sm },
  lock: { alignItems: 'center', gap: space.sm },
});
