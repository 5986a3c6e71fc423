import { Row, RowGroup, SwitchRow } from '@/components/ui';
import { useObservable } from '@/hooks/useObservable';
import { usePreview } from './usePreview';

const COMMANDS = [
  { name: 'controlStart', icon: 'play-outline', command: 'start', source: 'control' },
  { name: 'controlStop', icon: 'stop-outline', command: 'stop', source: 'control' },
  { name: 'carConnects', icon: 'bluetooth-outline', command: 'start', source: 'carconnect' },
  { name: 'carDisconnects', icon: 'unlink-outline', command: 'stop', source: 'carconnect' },
] as const;

export function ControlsSection() {
  const { phone, words } = usePreview();
  const isOnline = useObservable(phone.isOnline);
  const isForeground = useObservable(phone.isForeground);
  return (
    <>
      <RowGroup>
        <SwitchRow icon="wifi-outline" {...words.online} isOn={isOnline} onChange={phone.isOnline.set} />
        <SwitchRow
          icon="phone-portrait-outline"
          {...words.onScreen}
          isOn={isForeground}
          onChange={phone.isForeground.set}
        />
      </RowGroup>
      <RowGroup label={words.commandsLabel}>
        {COMMANDS.map(({ name, icon, command, source }) => (
          <Row
            key={name}
            icon={icon}
            title={words.commands[name]}
            onPress={() => void phone.command(command, source)}
          />
        ))}
      </RowGroup>
    </>
  );
}
