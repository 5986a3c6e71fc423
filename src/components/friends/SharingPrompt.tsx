import { Button, Card, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useSettings } from '@/hooks/useSettings';

/** A card and not a sheet, since the first friendship can arrive while the invite sheet is open. */
export function SharingPrompt() {
  const { sharing } = useAppearance().words.account;
  const { settings, changeSettings } = useSettings();
  if (settings.statusSharing !== null) return null;
  return (
    <Card>
      <Txt role="heading" size="subheading">
        {sharing.question}
      </Txt>
      <Txt size="small" ink="softInk">
        {sharing.explanation}
      </Txt>
      <Button look="outlined" label={sharing.agree} onPress={() => changeSettings({ statusSharing: true })} />
      <Button look="inset" label={sharing.decline} onPress={() => changeSettings({ statusSharing: false })} />
    </Card>
  );
}
