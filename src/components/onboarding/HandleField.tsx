import { Field } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { SignUpForm } from '@/hooks/onboarding/useSignUp';

export function HandleField({ form, onSubmit }: { form: SignUpForm; onSubmit: () => void }) {
  const { handle } = useAppearance().words.onboarding;
  return (
    <Field
      label={handle.label}
      help={form.isHandleFixed ? handle.known : handle.help}
      error={form.handleError}
      value={form.handle}
      onChangeText={form.changeHandle}
      onSubmitEditing={onSubmit}
      readOnly={form.isCreating || form.isHandleFixed}
      keyboardType="ascii-capable"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
    />
  );
}
