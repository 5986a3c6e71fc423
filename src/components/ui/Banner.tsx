import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  icon: IconName;
  title: string;
  help?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function Banner({ icon, title, help, tone, action, alternative }: BannerProps & { alternative?: ButtonProps }) {
  const { hasLargeText } = useAppearance();
  useAnnouncement(tone === 'bad' ? title : null);
  return (
    <Card role="status">
      <View style={[styles.message, !hasLargeText && styles.beside]}>
        <IconTile name={icon} tone={tone} />
        <View style={!hasLargeText && styles.words}>
          <Txt weight={600}>{title}</Txt>
          {help !== undefined && (
            <Txt size="small" ink="softInk">
              {help}
            </Txt>
          )}
        </View>
      </View>
      {action && <Button look="outlined" size="small" {...action} />}
      {alternative && <Button look="bare" size="small" {...alternative} style={styles.alternative} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.md },
  beside: { flexDirection: 'row' },
  alternative: { marginVertical: -space.sm },
  words: { flex: 1, justifyContent: 'center' },
});
