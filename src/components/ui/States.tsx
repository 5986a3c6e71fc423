import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space } from '@/theme';
import type { BannerProps } from './Banner';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Txt } from './Txt';

/** Fills a screen that is empty, offline or broken, and says what to do next. It scrolls where its screen does not. */
export function Placard({ icon, title, help, tone, action }: BannerProps) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.centre}>
      <IconTile name={icon} size="xl" tone={tone} />
      <Txt role="heading" size="heading" centred>
        {title}
      </Txt>
      {help !== undefined && (
        <Txt ink="softInk" centred>
          {help}
        </Txt>
      )}
      {action && <Button look="outlined" {...action} />}
    </ScrollView>
  );
}

export function Loading() {
  const { palette, words } = useAppearance();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={words.common.loading} size="large" color={palette.accent} />
    </View>
  );
}

/** For a read of the phone's own storage that is under way or has failed. */
export function Unread({ query }: { query: { isError: boolean; refetch: () => unknown } }) {
  const { common } = useAppearance().words;
  if (!query.isError) return <Loading />;
  const action = { label: common.retry, onPress: () => void query.refetch() };
  return <Placard icon="alert-circle-outline" tone="bad" {...common.readFailed} action={action} />;
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.md },
});
