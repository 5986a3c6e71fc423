import { Button, Sheet } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { RemedyControl } from '@/hooks/recording/useRemedy';
import { PermissionWhy } from './PermissionWhy';

export function PromptSheet({ remedy: { explaining, dismiss, ask } }: { remedy: RemedyControl }) {
  const { words } = useAppearance();
  if (!explaining) return null;
  return (
    <Sheet isOpen title={words.recording.why[explaining].title} onClose={dismiss}>
      <PermissionWhy kind={explaining} />
      <Button label={words.common.continue} onPress={() => ask(explaining)} />
    </Sheet>
  );
}
