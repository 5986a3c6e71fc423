import { Txt } from '@/components/ui';

export function FailureNote({ failure }: { failure: string | null }) {
  if (failure === null) return null;
  return (
    <Txt role="alert" size="small" ink="bad">
      {failure}
    </Txt>
  );
}
