import { useState } from 'react';
import { DriveList } from '@/components/history/DriveList';
import { IconTap, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useDriveList } from '@/hooks/history/useDriveList';

export default function DrivesScreen() {
  const { common, history } = useAppearance().words;
  const [isEditing, setIsEditing] = useState(false);
  const hasDrives = Boolean(useDriveList().drives?.length);
  const edit = hasDrives && (
    <IconTap
      icon={isEditing ? 'checkmark' : 'create-outline'}
      label={isEditing ? common.done : history.edit}
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  return (
    <Screen isTab title={common.tabs.drives} scrolls={false} headerAction={edit}>
      <DriveList isEditing={isEditing} />
    </Screen>
  );
}
