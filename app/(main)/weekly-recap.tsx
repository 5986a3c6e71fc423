import { useRouter } from 'expo-router';
import { WeeklyRecapCard } from '@/components/history/WeeklyRecapCard';
import { Button, Placard, Screen, Unread } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useWeeklyRecap } from '@/hooks/history/useWeeklyRecap';

export default function WeeklyRecapScreen() {
  const { common, history } = useAppearance().words;
  const router = useRouter();
  const query = useWeeklyRecap();
  const recap = query.data;
  const share = recap && (
    <Button icon="share-outline" label={common.share} onPress={() => router.push(`/share?weekId=${recap.weekId}`)} />
  );
  return (
    <Screen title={history.recap.title} footer={share}>
      {recap === undefined && <Unread query={query} />}
      {recap === null && <Placard icon="calendar-outline" {...history.recap.empty} />}
      {recap && <WeeklyRecapCard recap={recap} />}
    </Screen>
  );
}
