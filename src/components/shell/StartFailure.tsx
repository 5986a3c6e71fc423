import { StyleSheet, View } from 'react-native';
import { Placard } from '@/components/ui';
import { AppearanceProvider, useAppearance } from '@/contexts/AppearanceContext';
import { getDevice } from '@/services/device';
import { DatabaseInUseError } from '@/services/device.types';

interface Props {
  error: unknown;
  retry: () => unknown;
}

function FailurePage({ error, retry }: Props) {
  const { palette, words } = useAppearance();
  const message = error instanceof DatabaseInUseError ? words.common.otherTab : words.common.startFailed;
  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      <Placard
        icon="alert-circle-outline"
        tone="warning"
        {...message}
        action={{ label: words.common.retry, onPress: retry }}
      />
    </View>
  );
}

/** Needs no services, since they may be what failed. */
export function StartFailure(props: Props) {
  return (
    <AppearanceProvider theme="system" {...getDevice().locale}>
      <FailurePage {...props} />
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
