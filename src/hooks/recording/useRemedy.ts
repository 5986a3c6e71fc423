import { useState } from 'react';
import { showToast } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Remedy } from '@/recording/readiness/types';
import type { PermissionKind } from '@/types/permissions';
import { useSettings } from '../useSettings';

/** Carries out a fault's remedy. A prompt is explained first, and raised by `ask`. */
export function useRemedy() {
  const { readiness, device } = useServices();
  const { words } = useAppearance();
  const { changeSettings } = useSettings();
  const [explaining, setExplaining] = useState<PermissionKind | null>(null);
  const onError = () => showToast(words.recording.remedyFailed, 'bad');
  const dismiss = () => setExplaining(null);

  function ask(kind: PermissionKind) {
    dismiss();
    readiness.ask(kind).catch(onError);
  }

  function apply(remedy: Remedy) {
    if (remedy.type === 'prompt') return setExplaining(remedy.kind);
    if (remedy.type === 'switchToManual') return changeSettings({ mode: 'manual' });
    device.permissions.openSettings(remedy.page).catch(onError);
  }

  return { apply, explaining, dismiss, ask };
}

export type RemedyControl = ReturnType<typeof useRemedy>;
