import { useRouter } from 'expo-router';
import { Placard, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export default function NotFoundScreen() {
  const { appName, notFound } = useAppearance().words.common;
  const router = useRouter();
  return (
    <Screen title={appName}>
      <Placard
        icon="compass-outline"
        title={notFound.title}
        help={notFound.help}
        action={{ label: notFound.action, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
