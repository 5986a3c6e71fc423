import { screen } from '@testing-library/react';
import { useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { afterEach, expect, test, vi } from 'vitest';
import { launchApp } from '@/services/permissions/testing/launchApp';
import { createNodePhone } from '@/simulator/createNodePhone';
import { renderApp } from '@/testing/renderApp';
import { TiledMap } from './TiledMap';

vi.mock('react-native-maps', () => ({
  default: function MapView({ ref, mapType, customMapStyle, children }) {
    useImperativeHandle(ref, () => ({ animateToRegion() {} }));
    return (
      <div data-testid="map" data-look={customMapStyle.length ? `${mapType}, restyled` : mapType}>
        {children}
      </div>
    );
  },
  Marker: ({ children }) => children,
  Polyline: ({ lineDashPattern }) => <p data-testid="line">{lineDashPattern ? 'dashed' : 'solid'}</p>,
}));

afterEach(() => void (Platform.OS = 'web'));

const route = [false, true, false].map((isEstimated, i) => ({ t: i, lat: i / 100, lon: 0, isEstimated }));

test.each([
  ['ios', 'muted', 'mutedStandard'],
  ['android', 'muted', 'standard, restyled'],
  ['android', 'satellite', 'satellite'],
  ['ios', 'hybrid', 'hybrid'],
])('on %s, %s is drawn as %s, with the estimated stretch dashed', async (os, mapStyle, look) => {
  const services = await launchApp(createNodePhone(), 'manual');
  await services.billing.purchase('monthly');
  await services.settings.change({ mapStyle });
  Platform.OS = os;
  renderApp(<TiledMap route={route} events={[]} focus={null} height={200} />, services);
  expect(screen.getByTestId('map')).toHaveAttribute('data-look', look);
  expect(screen.getAllByTestId('line').map((line) => line.textContent)).toEqual(['dashed', 'solid']);
});
