import { StyleSheet, View } from 'react-native';
import { Card, Chip, Txt } from '@/components/ui';
import { useObservable } from '@/hooks/useObservable';
import { corner, space } from '@/theme';
import type { Playback } from '../preview/player';
import { usePreview } from './usePreview';

export function Progress({ playback }: { playback: Playback }) {
  const { palette } = usePreview();
  const share = playback.state === 'playing' ? playback.share : 0;
  return <View style={[styles.progress, { width: `${share * 100}%`, backgroundColor: palette.accent }]} />;
}

export function PhoneStatus({ playback }: { playback: Playback }) {
  const { phone, words } = usePreview();
  const { level } = useObservable(phone.requested);
  const { platform } = useObservable(phone.system);
  const isOnline = useObservable(phone.isOnline);
  return (
    <Card style={styles.card}>
      <View style={styles.chips}>
        <Chip icon="phone-portrait-outline" label={words.platform[platform]} />
        <Chip icon="locate-outline" tone={level === 'recording' ? 'good' : 'neutral'} label={words.levels[level]} />
        {!isOnline && <Chip icon="airplane-outline" tone="warning" label={words.offline} />}
      </View>
      <Txt role="status" size="small">
        {words.playback[playback.state === 'played' ? playback.gps : playback.state]}
      </Txt>
      <Progress playback={playback} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, overflow: 'hidden' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  progress: { position: 'absolute', left: 0, bottom: 0, height: space.xs, borderRadius: corner.pill },
});
