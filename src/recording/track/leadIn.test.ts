import { expect, it } from 'vitest';
import { leadInDistanceM } from './leadIn';

const place = (northM: number, eastM: number) => ({ t: 0, lat: northM / 111_195, lon: eastM / 111_195 });
/** A place every 20 m of road, which turns off to the side by `degrees` for every other 100 m. */
function road(metres: number, degrees: number) {
  let [northM, eastM] = [0, 0];
  return Array.from({ length: metres / 20 + 1 }, (_, i) => {
    const here = place(northM, eastM);
    const heading = Math.floor(i / 5) % 2 === 0 ? 0 : (degrees * Math.PI) / 180;
    northM += 20 * Math.cos(heading);
    eastM += 20 * Math.sin(heading);
    return here;
  });
}

it.each([
  ['nothing is measured yet', [], 1000],
  ['the roads after it are straight', road(6000, 0), 1000],
  ['they zigzag by 60 degrees', road(6000, 60), 1155],
  ['they zigzag and end sooner than it is long', road(600, 60), 1155],
  ['they wind like a mountain pass', road(6000, 150), 1300],
])('measures an unrecorded kilometre when %s', (_, route, metres) => {
  expect(Math.abs(leadInDistanceM([place(-1000, 0)], place(0, 0), route) - metres)).toBeLessThan(10);
});
