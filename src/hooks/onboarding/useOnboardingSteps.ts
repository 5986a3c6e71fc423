import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import type { PermissionKind } from '@/types/permissions';
import { useReadiness } from '../recording/useReadiness';

export const STAGES = ['handle', 'car', 'mode', 'permissions', 'account'] as const;
export type Stage = (typeof STAGES)[number];

/** Where the driver is. After the mode comes each prompt that the phone can still show, and then the account. */
export function useOnboardingSteps() {
  const { readiness } = useServices();
  const { prompts } = useReadiness();
  const [position, setPosition] = useState(0);
  const [asked, setAsked] = useState<PermissionKind[]>([]);
  // However a prompt ends, onboarding moves on: the banner on the last step names whatever is still missing.
  const asking = useMutation({
    mutationFn: (kind: PermissionKind) => readiness.ask(kind),
    onSettled: (_answer, _error, kind) => setAsked((before) => [...before, kind]),
  });

  const prompt = asking.isPending ? asking.variables : prompts.find((kind) => !asked.includes(kind));
  const reached = STAGES[position] ?? 'account';
  const stage: Stage = reached === 'permissions' && !prompt ? 'account' : reached;
  const canGoBack = position > 0 && stage !== 'permissions';

  useEffect(() => {
    if (Platform.OS !== 'android' || !canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setPosition(position - 1);
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack, position]);

  return {
    stage,
    prompt,
    next: () => setPosition(position + 1),
    back: canGoBack ? () => setPosition(position - 1) : null,
    ask: asking.mutate,
    isAsking: asking.isPending,
  };
}

export type OnboardingSteps = ReturnType<typeof useOnboardingSteps>;
