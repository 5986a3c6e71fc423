import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { showToast } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { shareView } from '@/services/share/shareView';
import type { CardTheme } from '@/theme/cardThemes';
import { useIsPremium } from '../premium/useIsPremium';

export const FREE_THEME: CardTheme = 'indigo';

export function useShareCard() {
  const { failed } = useAppearance().words.history.share;
  const cardRef = useRef<View>(null);
  const [chosen, setTheme] = useState<CardTheme>(FREE_THEME);
  const theme = useIsPremium() ? chosen : FREE_THEME;
  const { mutate, isPending } = useMutation({
    mutationFn: (card: View) => shareView(card, 'driving-tracker'),
    onError: () => showToast(failed, 'bad'),
  });

  function share() {
    if (cardRef.current) mutate(cardRef.current);
  }

  return { cardRef, theme, setTheme, share, isSharing: isPending };
}
