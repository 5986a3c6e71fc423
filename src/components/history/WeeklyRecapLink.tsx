import { useRouter } from 'expo-router';
import { Row, RowGroup } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export function WeeklyRecapLink() {
  const { title, link } = useAppearance().words.history.recap;
  const router = useRouter();
  return (
    <RowGroup>
      <Row icon="calendar-outline" title={title} help={link} onPress={() => router.push('/weekly-recap')} />
    </RowGroup>
  );
}
