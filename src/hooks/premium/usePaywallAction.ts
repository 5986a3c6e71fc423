import { useRouter } from 'expo-router';
import type { ButtonProps } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export function usePaywallAction(): ButtonProps {
  const router = useRouter();
  return { label: useAppearance().words.premium.see, onPress: () => router.push('/paywall') };
}
