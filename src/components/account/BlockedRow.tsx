import type { BlockList } from '@driving-tracker/contract';
import { Button, Row } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useServerAction } from '@/hooks/account/useServerAction';

export function BlockedRow({ blockedId, createdAt }: BlockList['blocks'][number]) {
  const { words, formats } = useAppearance();
  const { blocked } = words.account;
  const { api } = useServices();
  const { run, isBusy, failure } = useServerAction(() => api.unblock(blockedId));
  const at = Date.parse(createdAt);
  return (
    <Row
      title={words.league.hiddenDriver}
      help={failure ?? blocked.since(`${formats.day(at)} ${formats.time(at)}`)}
      ink={failure === null ? 'ink' : 'bad'}
      trailing={<Button look="outlined" size="small" label={blocked.unblock} busy={isBusy} onPress={run} />}
    />
  );
}
