import type { MapStyle } from '@driving-tracker/contract';
import { Fragment, useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline, type MapStyleElement, type MapType } from 'react-native-maps';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useMapStyle } from '@/hooks/premium/useMapStyle';
import type { Position } from '@/types/sensing';
import { frameOf, pathOf, stretchesOf } from './geometry';
import { EndPin, EventPin } from './Pins';
import { LINE, type RouteMapProps } from './types';

const MARGIN = 1.35;
const CENTRED = { x: 0.5, y: 0.5 };

/** Google Maps has no muted type, so it is the standard map without its colour and places of interest. */
const MUTED_ON_ANDROID: MapStyleElement[] = [
  { stylers: [{ saturation: -85 }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];

function lookOf(style: MapStyle): { mapType: MapType; customMapStyle: MapStyleElement[] } {
  if (style !== 'muted') return { mapType: style, customMapStyle: [] };
  if (Platform.OS === 'ios') return { mapType: 'mutedStandard', customMapStyle: [] };
  return { mapType: 'standard', customMapStyle: MUTED_ON_ANDROID };
}

const toCoordinate = ({ lat, lon }: Position) => ({ latitude: lat, longitude: lon });

export function TiledMap({ route, events, focus, height }: RouteMapProps) {
  const { palette, scheme } = useAppearance();
  const look = lookOf(useMapStyle());
  const map = useRef<MapView>(null);
  const region = useMemo(() => {
    const { centre, latSpan, lonSpan } = frameOf({ route, focus });
    return { ...toCoordinate(centre), latitudeDelta: latSpan * MARGIN, longitudeDelta: lonSpan * MARGIN };
  }, [route, focus]);
  useEffect(() => map.current?.animateToRegion(region), [region]);

  return (
    <MapView
      ref={map}
      {...look}
      initialRegion={region}
      userInterfaceStyle={scheme}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={{ height }}
    >
      {stretchesOf(route).map(({ isEstimated, points }, i) => (
        <Polyline
          key={i}
          coordinates={points.map(toCoordinate)}
          strokeWidth={LINE.width}
          strokeColor={isEstimated ? palette.faint : palette.accent}
          lineDashPattern={isEstimated ? LINE.dashes : undefined}
        />
      ))}
      <Marker coordinate={toCoordinate(route[0])} anchor={CENTRED}>
        <EndPin end="start" />
      </Marker>
      <Marker coordinate={toCoordinate(route.at(-1) ?? route[0])} anchor={CENTRED}>
        <EndPin end="end" />
      </Marker>
      {events.map((event) => (
        <Fragment key={`${event.type}${event.t}`}>
          {event.type === 'speeding' && (
            <Polyline
              coordinates={pathOf(event, route).map(toCoordinate)}
              strokeWidth={LINE.width}
              strokeColor={palette.warning}
              zIndex={1}
            />
          )}
          <Marker coordinate={toCoordinate(event)} anchor={CENTRED} zIndex={event === focus ? 3 : 2}>
            <EventPin type={event.type} isFocused={event === focus} />
          </Marker>
        </Fragment>
      ))}
    </MapView>
  );
}
