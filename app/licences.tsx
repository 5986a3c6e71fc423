import { LicenceList } from '@/components/settings/LicenceList';
import { Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export default function LicencesScreen() {
  return (
    <Screen title={useAppearance().words.settings.licences.title} scrolls={false}>
      <LicenceList />
    </Screen>
  );
}
