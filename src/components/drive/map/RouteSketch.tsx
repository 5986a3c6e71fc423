import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { METRES_PER_UNIT } from '@/i18n/formats';
import { space } from '@/theme';
import type { Position } from '@/types/sensing';
import { frameOf, pathOf, project, roundDown, stretchesOf } from './geometry';
import { EndPin, EventPin } from './Pins';
import { LINE, type RouteMapProps } from './types';

const MAX_CELL = 80;

function gridPath(width: number, height: number, cell: number): string {
  const lines = (length: number, draw: (at: number) => string) =>
    Array.from({ length: Math.ceil(length / cell) }, (_, i) => draw(space.md + i * cell)).join('');
  return lines(width, (x) => `M${x} 0V${height}`) + lines(height, (y) => `M0 ${height - y}H${width}`);
}

function Placed({ at, children }: { at: { x: number; y: number }; children: ReactNode }) {
  return <View style={[styles.placed, { left: at.x, top: at.y }]}>{children}</View>;
}

/** The route drawn to scale on a grid, for where there are no map tiles. */
export function RouteSketch({ route, events, focus, height }: RouteMapProps) {
  const { palette, formats } = useAppearance();
  const [width, setWidth] = useState(0);
  const { place, metresPerPoint } = project(frameOf({ route, focus }), width, height);
  const unitsPerPoint = metresPerPoint / METRES_PER_UNIT[formats.units];
  const cellUnits = roundDown(MAX_CELL * unitsPerPoint);
  const cell = cellUnits / unitsPerPoint;
  const trace = (points: Position[]) =>
    points
      .map(place)
      .map(({ x, y }, i) => `${i ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('');
  const stretches = stretchesOf(route);
  const traceAll = (isEstimated: boolean) =>
    stretches.flatMap((stretch) => (stretch.isEstimated === isEstimated ? trace(stretch.points) : [])).join('');
  const measured = traceAll(false);
  const speeding = events.flatMap((event) => (event.type === 'speeding' ? trace(pathOf(event, route)) : [])).join('');

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.sheet, { height, backgroundColor: palette.bar }]}
    >
      <Svg width={width} height={height}>
        <Path d={gridPath(width, height, cell)} stroke={palette.line} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={LINE.width}>
          <Path d={measured} stroke={palette.accentWash} strokeWidth={LINE.width * 3} />
          <Path d={traceAll(true)} stroke={palette.softInk} strokeDasharray={LINE.dashes} />
          <Path testID="route-line" d={measured} stroke={palette.accent} />
          <Path d={speeding} stroke={palette.warning} />
        </G>
      </Svg>
      <View style={[styles.scale, { width: cell, borderColor: palette.faint }]}>
        <Txt size="caption" ink="softInk" maxScale={1} style={styles.scaleLabel}>
          {`${Number(cellUnits.toPrecision(1))} ${formats.units}`}
        </Txt>
      </View>
      <Placed at={place(route[0])}>
        <EndPin end="start" />
      </Placed>
      <Placed at={place(route.at(-1) ?? route[0])}>
        <EndPin end="end" />
      </Placed>
      {[...events.filter((event) => event !== focus), ...(focus ? [focus] : [])].map((event) => (
        <Placed key={`${event.type}${event.t}`} at={place(event)}>
          <EventPin type={event.type} isFocused={event === focus} />
        </Placed>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden' },
  placed: {
    position: 'absolute',
    width: space.xxl,
    height: space.xxl,
    margin: -space.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scale: { position: 'absolute', left: space.md, bottom: space.md, borderBottomWidth: 2 },
  scaleLabel: { width: MAX_CELL },
});
