import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space } from '@/theme';
import { Icon } from './Icon';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

export function FailureNote({ failure }: { failure: string | null }) {
  const { palette } = useAppearance();
  useAnnouncement(failure);
  if (failure === null) return null;
  return (
    <View role="alert" style={styles.note}>
      <Icon name="alert-circle" color={palette.bad} />
      <Txt size="small" ink="bad" style={styles.words}>
        {failure}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: space.xs }, words: { flex: 1 } });
