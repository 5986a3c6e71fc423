import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space } from '@/theme';

interface Props {
  onSwiped: () => void;
  /** True from the start of a drag until the row is back at rest. */
  onMoving: (isMoving: boolean) => void;
  children: ReactNode;
}

/** The row springs back at once, so a recycled row is never left open on another drive. */
export function SwipeToDelete({ onSwiped, onMoving, children }: Props) {
  const { palette } = useAppearance();
  const row = useRef<SwipeableMethods>(null);

  function springBack() {
    row.current?.close();
    onSwiped();
  }

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onMoving(true)}
      onSwipeableClose={() => onMoving(false)}
      onSwipeableWillOpen={springBack}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor: palette.badFill }]}>
          <Icon name="trash-outline" size="lg" color={palette.onFill} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { justifyContent: 'center', paddingHorizontal: space.xl },
});
