import { WeeklyRecapLink } from '@/components/history/WeeklyRecapLink';
import { LivePanel } from '@/components/home/LivePanel';
import { ModeRow } from '@/components/home/ModeRow';
import { WeekCard } from '@/components/home/WeekCard';
import { LeaguePositionCard } from '@/components/league/LeaguePositionCard';
import { ReadinessBanner } from '@/components/recording/ReadinessBanner';
import { Banner, Button, Screen } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTripControl } from '@/hooks/home/useTripControl';

export default function HomeScreen() {
  const { common, home } = useAppearance().words;
  const { isRecording, isStorageFailing, canToggle, isBusy, toggle } = useTripControl();
  return (
    <Screen
      isTab
      title={common.appName}
      footer={
        <Button
          size="large"
          look={isRecording ? 'destructive' : 'filled'}
          icon={isRecording ? 'stop' : 'play'}
          label={isRecording ? home.stop : home.start}
          disabled={!canToggle}
          busy={isBusy}
          onPress={toggle}
        />
      }
    >
      {isStorageFailing && <Banner icon="save-outline" tone="bad" {...home.storageFailing} />}
      {isRecording && <LivePanel />}
      <ReadinessBanner />
      <WeekCard />
      <ModeRow isRecording={isRecording} />
      <LeaguePositionCard />
      <WeeklyRecapLink />
    </Screen>
  );
}
