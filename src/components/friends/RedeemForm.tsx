import { Button, Field, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useRedemption } from '@/hooks/friends/useRedemption';

export function RedeemForm({ code = '', onAccepted }: { code?: string; onAccepted: () => void }) {
  const { redeem, invite } = useAppearance().words.friends;
  const redemption = useRedemption(code, onAccepted);
  return (
    <>
      <Txt ink="softInk">{redeem.help}</Txt>
      <Field
        label={invite.code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        value={redemption.typed}
        error={redemption.failure}
        onChangeText={redemption.type}
        onSubmitEditing={redemption.accept}
      />
      <Button label={redeem.accept} busy={redemption.isBusy} onPress={redemption.accept} />
    </>
  );
}
