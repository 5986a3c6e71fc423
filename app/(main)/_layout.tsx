import { Stack } from 'expo-router';
import { SocialWatcher } from '@/components/friends/SocialWatcher';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useRecapOpener } from '@/hooks/drive/useRecapOpener';
import { useRecorderMessages } from '@/hooks/recording/useRecorderMessages';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  const { palette } = useAppearance();
  useRecapOpener();
  useRecorderMessages();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />
      <SocialWatcher />
    </>
  );
}
