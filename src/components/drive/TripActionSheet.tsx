import { ConfirmSheet } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { TripQuestion } from '@/hooks/drive/useTripActions';

export function TripActionSheet({ question: { about, isOpen, confirm, close } }: { question: TripQuestion }) {
  const { common, drive } = useAppearance().words;
  const { title, help, label } = {
    delete: { ...drive.remove, label: common.delete },
    passenger: { title: drive.passenger.warnTitle, help: drive.passenger.warnHelp, label: drive.passenger.confirm },
  }[about];
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={title}
      help={help}
      confirm={{ label, look: 'destructive', onPress: confirm }}
      onClose={close}
    />
  );
}
