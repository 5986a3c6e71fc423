import { Image } from 'expo-image';
import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Tap } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { dataUrlOf, type Photo } from '@/services/photo/types';
import { corner } from '@/theme';

export function BlurPreview({ photo, onTap }: { photo: Photo; onTap: (x: number, y: number) => void }) {
  const { words } = useAppearance();
  const frame = useRef<View>(null);

  function locate({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    frame.current?.measure((_x, _y, width, height, left, top) => {
      // A press from a keyboard or a screen reader has no place, and means the middle.
      if (pageX) onTap((pageX - left) / width, (pageY - top) / height);
      else onTap(0.5, 0.5);
    });
  }

  return (
    <View ref={frame} collapsable={false} style={[styles.frame, { aspectRatio: photo.width / photo.height }]}>
      <Tap aria-label={words.photo.tapToBlur} onPress={locate} style={styles.fill}>
        <View aria-hidden style={styles.fill}>
          <Image source={{ uri: dataUrlOf(photo) }} cachePolicy="none" contentFit="fill" style={styles.fill} />
        </View>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: corner.card, overflow: 'hidden' },
  fill: { flex: 1 },
});
