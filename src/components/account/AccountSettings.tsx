import { useRouter } from 'expo-router';
import { Row, RowGroup, SwitchRow } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useProfile } from '@/hooks/account/useProfile';
import { useObservable } from '@/hooks/useObservable';
import { useSettings } from '@/hooks/useSettings';
import { SuspensionBanner } from './BoardStatus';
import { SetAsideDrives } from './SetAsideDrives';

export function AccountSettings() {
  const text = useAppearance().words.account;
  const router = useRouter();
  const { account, sync } = useServices();
  const identity = useObservable(account.identity);
  const queue = useObservable(sync.queue);
  const { settings, changeSettings } = useSettings();
  const { error } = useProfile();
  const waiting = queue.filter(({ refusal }) => refusal === null).length;

  return (
    <>
      <SuspensionBanner error={error} />
      <RowGroup label={text.label}>
        {identity && <Row icon="person-outline" title={identity.handle} help={text.noRecovery} />}
        <SwitchRow
          icon="radio-outline"
          title={text.sharing.title}
          help={text.sharing.help}
          isOn={settings.statusSharing === true}
          onChange={(statusSharing) => changeSettings({ statusSharing })}
        />
        {waiting > 0 && <Row icon="cloud-upload-outline" title={text.waiting(waiting)} />}
        <Row icon="ban-outline" title={text.blocked.title} onPress={() => router.push('/blocked')} />
        <Row
          icon="trash-outline"
          ink="bad"
          title={text.deletion.title}
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
      <SetAsideDrives queue={queue} />
    </>
  );
}
