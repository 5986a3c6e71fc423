import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Segments, Tap, Txt } from '@/components/ui';
import { useObservable } from '@/hooks/useObservable';
import { space } from '@/theme';
import { ControlsSection } from './ControlsSection';
import { DrivesSection } from './DrivesSection';
import { Notices } from './Notices';
import { PhoneStatus, Progress } from './PhoneStatus';
import { SettingsSection } from './SettingsSection';
import { useDriveChooser } from './useDriveChooser';
import { usePreview } from './usePreview';

const TABS = ['drives', 'controls', 'settings'] as const;

/** Beside the phone on a wide page. On a narrow one it is folded into a strip above the app. */
export function Panel() {
  const { phone, words, palette } = usePreview();
  const [isOpen, setIsOpen] = useState(false);
  const [tab, setTab] = useState<(typeof TABS)[number]>('drives');
  const hasNotices = useObservable(phone.notices).length > 0;
  const chooser = useDriveChooser((isShown) => {
    setTab('drives');
    setIsOpen(isShown);
  });

  useEffect(
    () =>
      phone.settingsPage.subscribe(() => {
        phone.settingsPage.set(null);
        setTab('settings');
        setIsOpen(true);
      }),
    [phone],
  );

  return (
    <>
      <nav
        className="simulator-strip"
        aria-label={words.title}
        data-testid="simulator-playback"
        data-played={chooser.played}
      >
        <Tap testID="simulator-strip" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.strip}>
          <Icon name={hasNotices ? 'notifications' : 'phone-portrait-outline'} size="sm" color={palette.accentInk} />
          <Txt size="caption" ink="softInk" maxScale={1} style={styles.fill}>
            {words.title}
          </Txt>
          <Txt size="caption" ink="accentInk" weight={600} maxScale={1}>
            {isOpen ? words.close : words.open}
          </Txt>
          <Progress playback={chooser.playback} />
        </Tap>
      </nav>
      <aside className="simulator-panel" aria-label={words.title} data-open={isOpen}>
        <ScrollView contentContainerStyle={styles.content}>
          <View>
            <Txt role="heading" size="title">
              {words.title}
            </Txt>
            <Txt size="small" ink="softInk">
              {words.intro}
            </Txt>
          </View>
          <PhoneStatus playback={chooser.playback} />
          <Notices label={words.notices} />
          <Segments
            label={words.section}
            hideLabel
            segments={TABS.map((value) => ({ value, label: words.tabs[value] }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'drives' && <DrivesSection chooser={chooser} />}
          {tab === 'controls' && <ControlsSection />}
          {tab === 'settings' && <SettingsSection />}
        </ScrollView>
      </aside>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  content: { padding: space.md, gap: space.md },
});
