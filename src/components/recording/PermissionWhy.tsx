import { Chip, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useReadiness } from '@/hooks/recording/useReadiness';
import type { PermissionKind } from '@/types/permissions';

/** What comes before a system prompt. For Always, it is also the disclosure that Google Play requires. */
export function PermissionWhy({ kind }: { kind: PermissionKind }) {
  const why = useAppearance().words.recording.why[kind];
  const { platform } = useReadiness();
  return (
    <>
      <Txt testID={`why-${kind}`}>{why.help}</Txt>
      <Chip icon="shield-checkmark-outline" label={why.promise} />
      <Txt size="small" ink="softInk">
        {why[platform]}
      </Txt>
    </>
  );
}
