import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner, Button, Placard, Unread } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useDriveList } from '@/hooks/history/useDriveList';
import { useToday } from '@/hooks/history/useToday';
import { usePaywallAction } from '@/hooks/premium/usePaywallAction';
import { space } from '@/theme';
import { DriveRow } from './DriveRow';

export function DriveList({ isEditing }: { isEditing: boolean }) {
  const { history, premium } = useAppearance().words;
  const router = useRouter();
  const today = useToday();
  const paywall = usePaywallAction();
  const { query, drives, hasHidden, readMore } = useDriveList();
  if (!drives || query.isError) return <Unread query={query} />;

  const goHome = { label: history.empty.action, onPress: () => router.navigate('/') };
  const links = (
    <View style={styles.links}>
      <Button
        look="inset"
        size="small"
        icon="calendar-outline"
        label={history.recap.title}
        style={styles.link}
        onPress={() => router.push('/weekly-recap')}
      />
      <Button
        look="inset"
        size="small"
        icon="bar-chart-outline"
        label={history.stats.title}
        style={styles.link}
        onPress={() => router.push('/stats')}
      />
    </View>
  );
  const prompt = hasHidden ? (
    <View style={styles.prompt}>
      <Banner icon="lock-closed-outline" {...premium.olderDrives} action={paywall} />
    </View>
  ) : null;

  if (drives.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        {links}
        <Placard
          icon="car-outline"
          {...(hasHidden ? { title: history.noRecent } : { ...history.empty, action: goHome })}
        />
        {prompt}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={drives}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => <DriveRow trip={item} today={today} isEditing={isEditing} />}
      onEndReached={readMore}
      // A drive that has just ended should push the others down, not arrive out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={links}
      ListFooterComponent={prompt}
    />
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.md, paddingBottom: space.sm },
  link: { flexGrow: 1 },
  empty: { flexGrow: 1 },
  prompt: { padding: space.md },
});
