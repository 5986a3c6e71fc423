import { Button, FailureNote, Row, RowGroup, Sheet, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { DriverAction, useDriverActions } from '@/hooks/friends/useDriverActions';
import { ReportForm } from './ReportForm';

const ICONS = { report: 'flag-outline', block: 'ban-outline', remove: 'person-remove-outline' } as const;

export function DriverSheet({ actions, isFriend }: { actions: ReturnType<typeof useDriverActions>; isFriend?: true }) {
  const { friends, league, common } = useAppearance().words;
  const { driver, action } = actions;
  const offered: DriverAction[] = ['report'];
  if (driver?.handle) offered.push('block');
  if (isFriend) offered.push('remove');

  return (
    <Sheet isOpen={actions.isOpen} title={driver?.handle ?? league.hiddenDriver} onClose={actions.close}>
      {action === null ? (
        <RowGroup>
          {offered.map((offer) => (
            <Row key={offer} icon={ICONS[offer]} title={friends[offer].action} onPress={() => actions.choose(offer)} />
          ))}
        </RowGroup>
      ) : (
        <>
          {action === 'report' ? (
            <ReportForm draft={actions.draft} onChange={actions.setDraft} />
          ) : (
            <Txt ink="softInk">{friends[action].help}</Txt>
          )}
          <FailureNote failure={actions.failure} />
          <Button
            look={action === 'report' ? 'filled' : 'destructive'}
            label={action === 'report' ? friends.report.send : friends[action].action}
            busy={actions.isBusy}
            onPress={actions.confirm}
          />
          <Button look="inset" label={common.back} disabled={actions.isBusy} onPress={() => actions.choose(null)} />
        </>
      )}
    </Sheet>
  );
}
