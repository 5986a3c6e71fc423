import { useRouter } from 'expo-router';
import { Button, Chip, IconTap, Screen, Txt, Wrap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { SignUpForm } from '@/hooks/onboarding/useSignUp';
import { HandleField } from './HandleField';
import { RoadScene } from './RoadScene';

export function WelcomeStep({ form, onNext }: { form: SignUpForm; onNext: () => void }) {
  const { words, hasLargeText } = useAppearance();
  const { common, onboarding } = words;
  const { headline, promises } = onboarding;
  const router = useRouter();
  const submit = () => form.checkHandle() && onNext();
  return (
    <Screen
      title={common.appName}
      onBack={null}
      headerAction={
        <IconTap icon="shield-checkmark-outline" label={onboarding.privacy} onPress={() => router.push('/privacy')} />
      }
      isFooterTall
      footer={
        <>
          <HandleField form={form} onSubmit={submit} />
          <Button label={common.continue} onPress={submit} />
        </>
      }
    >
      <Txt role="heading" size="display">
        {`${headline.before}\n`}
        <Txt size="display" ink="accentInk">
          {headline.accented}
        </Txt>
        {`\n${headline.after}`}
      </Txt>
      <Txt ink="softInk">{onboarding.pitch}</Txt>
      <Wrap gap="sm">
        <Chip icon="lock-closed-outline" label={promises.routes} />
        <Chip icon="eye-off-outline" label={promises.speed} />
        <Chip icon="key-outline" label={promises.account} />
      </Wrap>
      {!hasLargeText && <RoadScene />}
    </Screen>
  );
}
