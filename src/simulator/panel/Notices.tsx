import { Row, RowGroup } from '@/components/ui';
import { useObservable } from '@/hooks/useObservable';
import { usePreview } from './usePreview';

export function Notices({ label }: { label?: string }) {
  const { phone } = usePreview();
  const notices = useObservable(phone.notices);
  if (notices.length === 0) return null;
  return (
    <RowGroup label={label}>
      {notices.map(({ kind, title, body }) => (
        <Row key={kind} icon="notifications-outline" title={title} help={body} onPress={() => phone.tapNotice(kind)} />
      ))}
    </RowGroup>
  );
}
