import { Banner, Button, Field, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';

export default function DeleteAccountScreen() {
  const text = useAppearance().words.account.deletion;
  const { handle, typed, setTyped, isConfirmed, run, isBusy, failure } = useAccountDeletion();
  return (
    <Screen
      title={text.title}
      isFooterTall
      footer={
        <>
          <Field
            label={text.field}
            help={text.fieldHelp(handle)}
            error={failure}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
          <Button look="destructive" label={text.confirm} disabled={!isConfirmed} busy={isBusy} onPress={run} />
        </>
      }
    >
      <Banner icon="warning-outline" tone="bad" title={text.warning} help={text.help} />
    </Screen>
  );
}
