import { useRouter } from 'expo-router';
import { AccountSettings } from '@/components/account/AccountSettings';
import { RecordingSettings } from '@/components/recording/RecordingSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { SubscriptionSettings } from '@/components/settings/SubscriptionSettings';
import { Row, RowGroup, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export default function SettingsScreen() {
  const { common, settings } = useAppearance().words;
  const router = useRouter();
  return (
    <Screen isTab title={common.tabs.settings}>
      <RecordingSettings />
      <DisplaySettings />
      <RowGroup>
        <Row icon="car-sport-outline" {...settings.car} onPress={() => router.push('/car')} />
      </RowGroup>
      <SubscriptionSettings />
      <AccountSettings />
      <RowGroup label={settings.about}>
        <Row icon="help-circle-outline" title={settings.scoreGuide} onPress={() => router.push('/score-guide')} />
        <Row icon="shield-checkmark-outline" title={settings.privacy.title} onPress={() => router.push('/privacy')} />
        <Row icon="document-text-outline" title={settings.licences.title} onPress={() => router.push('/licences')} />
      </RowGroup>
    </Screen>
  );
}
