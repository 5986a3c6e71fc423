import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { CarArt } from '@/components/car/CarArt';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';

const SCENE_HEIGHT = 132;
const CAR_WIDTH = 132;
const STREETS = 'M0 34H360M0 78H360M58 0V132M142 0V132M226 0V132M306 0V132';
const ROUTE = 'M58 78H128q14 0 14-14V48q0-14 14-14H306';

/** A route being drawn over a few streets, with the car that draws it. */
export function RoadScene() {
  const { palette } = useAppearance();
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: palette.bar, borderColor: palette.line }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 132" preserveAspectRatio="xMidYMin slice">
        <Path d={STREETS} stroke={palette.line} strokeWidth={6} />
        <Path d={ROUTE} fill="none" stroke={palette.accent} strokeWidth={5} strokeLinecap="round" />
        <Circle cx={58} cy={78} r={7} fill={palette.bar} stroke={palette.accent} strokeWidth={4} />
        <Circle cx={306} cy={34} r={17} fill={palette.accentWash} />
        <Circle cx={306} cy={34} r={8} fill={palette.accent} />
      </Svg>
      <View style={styles.car}>
        <CarArt artId="hatchback" width={CAR_WIDTH} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { height: SCENE_HEIGHT, borderWidth: 1, borderRadius: corner.sheet, overflow: 'hidden' },
  car: { position: 'absolute', right: space.lg, bottom: 0 },
});
