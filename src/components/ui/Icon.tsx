import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { StyleSheet, View, type ColorValue } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, iconSize, toneColors, type Tone } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorValue;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 'md', color }: IconProps) {
  const { palette } = useAppearance();
  return <Ionicons name={name} size={iconSize[size]} color={color ?? palette.softInk} aria-hidden />;
}

export function IconTile({ name, size = 'md', tone = 'accent' }: Omit<IconProps, 'color'> & { tone?: Tone }) {
  const { ink, wash } = toneColors(useAppearance().palette, tone);
  const side = iconSize[size] * 2;
  return (
    <View style={[styles.tile, { width: side, height: side, backgroundColor: wash }]}>
      <Icon name={name} size={size} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.card },
});
