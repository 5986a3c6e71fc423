import type { CarArtId } from '@driving-tracker/contract';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { CAR_DRAWINGS, TRIM } from './carDrawings';

/** With no art chosen, an unpainted sedan. */
export function CarArt({ artId, width }: { artId: CarArtId | null; width: number }) {
  const { paint, body, glass, wheels, lamp } = CAR_DRAWINGS[artId ?? 'sedan'];
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 64) / 120} viewBox="0 0 120 64">
        <Path d={body} fill={artId ? paint : TRIM.unpainted} />
        <Path d={glass} fill={TRIM.glass} />
        <Rect {...lamp} width={6} height={3.5} rx={1.5} fill={TRIM.lamp} />
        {wheels.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={48} r={9} fill={TRIM.tyre} stroke={TRIM.unpainted} strokeWidth={1} />
            <Circle cx={x} cy={48} r={4} fill={TRIM.hub} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
