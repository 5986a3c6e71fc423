import { BluetoothSetUp } from '@/components/recording/BluetoothSetUp';
import { MODE_ICONS } from '@/components/recording/icons';
import { ReadinessBanner } from '@/components/recording/ReadinessBanner';
import { ShortcutsSetUp } from '@/components/recording/ShortcutsSetUp';
import { Banner, Row, RowGroup, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useReadiness } from '@/hooks/recording/useReadiness';
import { useSettings } from '@/hooks/useSettings';

export default function CarConnectScreen() {
  const text = useAppearance().words.recording.carConnect;
  const { platform } = useReadiness();
  const { settings, changeSettings } = useSettings();
  const switchMode = { label: text.otherMode.action, onPress: () => changeSettings({ mode: 'carconnect' }) };
  return (
    <Screen title={text.title}>
      {settings.mode === 'carconnect' ? (
        <ReadinessBanner />
      ) : (
        <Banner
          icon={MODE_ICONS.carconnect}
          title={text.otherMode.title}
          help={text.otherMode.help}
          action={switchMode}
        />
      )}
      {platform === 'ios' ? <ShortcutsSetUp /> : <BluetoothSetUp />}
      <Banner icon="finger-print-outline" {...text.limit} />
      <RowGroup label={text.controlsLabel}>
        <Row icon="toggle-outline" {...text.controls[platform].panel} />
        <Row icon="lock-closed-outline" {...text.controls[platform].lockScreen} />
      </RowGroup>
    </Screen>
  );
}
