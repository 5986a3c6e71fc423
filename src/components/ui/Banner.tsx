import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Txt } from './Txt';

export interface BannerProps {
  icon: IconName;
  title: string;
  help?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function Banner({ icon, title, help, tone, action }: BannerProps) {
  return (
    <Card role="status">
      <View style={styles.message}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.words}>
          <Txt weight={600}>{title}</Txt>
          {help !== undefined && (
            <Txt size="small" ink="softInk">
              {help}
            </Txt>
          )}
        </View>
      </View>
      {action && <Button look="outlined" size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
