import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Field, Icon, Row, RowGroup, Segments, Tap, type IconName } from '@/components/ui';
import { space } from '@/theme';
import type { SampleName } from '../drives';
import { MOST_DAYS_AGO, type DriveChooser } from './useDriveChooser';
import { usePreview } from './usePreview';

const SAMPLES: [SampleName, IconName][] = [
  ['commute', 'car-outline'],
  ['eventful', 'flash-outline'],
  ['short', 'home-outline'],
  ['poorSignal', 'cellular-outline'],
];

export function DrivesSection({ chooser }: { chooser: DriveChooser }) {
  const { words, palette } = usePreview();
  const picker = useRef<HTMLInputElement>(null);
  const playIcon = <Icon name="play-circle" size="lg" color={palette.accentInk} />;
  return (
    <>
      {chooser.fileError !== null && (
        <Banner icon="document-outline" tone="bad" title={words.unplayable} help={chooser.fileError} />
      )}
      <RowGroup>
        {SAMPLES.map(([name, icon]) => (
          <Tap key={name} disabled={!chooser.canPlay} onPress={() => chooser.playSample(name)}>
            <Row icon={icon} {...words.samples[name]} trailing={playIcon} />
          </Tap>
        ))}
        <Tap disabled={!chooser.canPlay} onPress={() => picker.current?.click()}>
          <Row icon="folder-open-outline" {...words.file} />
        </Tap>
      </RowGroup>
      <input
        ref={picker}
        hidden
        type="file"
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) void chooser.playFile(file);
          // So that the same file can be chosen again.
          target.value = '';
        }}
      />
      <View style={styles.options}>
        <View style={styles.pace}>
          <Segments
            label={words.pace.label}
            segments={(['watch', 'instant'] as const).map((value) => ({ value, label: words.pace[value] }))}
            value={chooser.pace}
            onChange={chooser.setPace}
          />
        </View>
        <View style={styles.days}>
          <Field
            label={words.daysAgo.label}
            inputMode="numeric"
            value={chooser.daysText}
            onChangeText={chooser.setDaysText}
            error={chooser.daysAgo === null ? words.daysAgo.error(MOST_DAYS_AGO) : null}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: space.md },
  pace: { flex: 2 },
  days: { flex: 1 },
});
