import type { Activity, Fix, Position, SensedEvent } from '@/types/sensing';
import type { Leg } from './legs';
import { createNoise } from './random';

const METRES_PER_DEGREE = 111_195;
const JUNCTION_EVERY_M = 700;
const TURN_RADIUS_M = 60;
const COARSE_ACCURACY_M = 30;

export const SAMPLE_ORIGIN: Position = { lat: 48.2, lon: 11.4 };

export interface DrivePlan {
  startAt: number;
  legs: readonly Leg[];
  from?: Position;
  /** Chooses the turns and the jitter. */
  seed?: number;
  /** 0 is a perfect receiver and 1 a phone under open sky. */
  jitter?: number;
}

export interface MadeUpDrive {
  /** One a second, except in tunnels. */
  fixes: Fix[];
  /** The fixes, with the parked place and "automotive" before them and "stationary" after. */
  events: SensedEvent[];
  /** What the car really covered. */
  distanceM: number;
  endedAt: number;
}

function moved({ lat, lon }: Position, northM: number, eastM: number): Position {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return { lat: lat + northM / METRES_PER_DEGREE, lon: lon + eastM / metresPerDegreeEast };
}

const toward = (value: number, target: number, step: number) => value + Math.max(-step, Math.min(step, target - value));

const reading = (t: number, activity: Activity): SensedEvent => ({ type: 'activity', t, activity, confidence: 'high' });

export function buildDrive({ startAt, legs, from = SAMPLE_ORIGIN, seed = 1, jitter = 1 }: DrivePlan): MadeUpDrive {
  const noise = createNoise(seed);
  const bearing = noise() * Math.PI;
  const car = { at: from, t: startAt, speedMps: 0, distanceM: 0, heading: bearing, road: bearing, junctionM: 0 };
  // A receiver's error wanders; it does not jump about from one second to the next.
  const error = { northM: 0, eastM: 0 };

  function driveOneSecond({ targetMps, rateMps2 }: Leg) {
    const speedMps = toward(car.speedMps, targetMps, rateMps2);
    const stepM = (car.speedMps + speedMps) / 2;
    if (car.distanceM >= car.junctionM) {
      car.road = bearing + noise() * 1.3;
      car.junctionM += JUNCTION_EVERY_M * (1 + noise() / 2);
    }
    car.heading = toward(car.heading, car.road, stepM / (TURN_RADIUS_M + speedMps ** 2 / 2));
    car.at = moved(car.at, stepM * Math.cos(car.heading), stepM * Math.sin(car.heading));
    car.speedMps = speedMps;
    car.distanceM += stepM;
    car.t += 1000;
  }

  function takeFix(): Fix {
    error.northM = error.northM * 0.9 + noise() * jitter;
    error.eastM = error.eastM * 0.9 + noise() * jitter;
    return {
      t: car.t,
      ...moved(car.at, error.northM, error.eastM),
      speedMps: Math.max(0, car.speedMps + noise() * jitter * 0.2),
      accuracyM: 5 + Math.abs(noise()) * jitter * 3,
    };
  }

  const fixes = [takeFix()];
  for (const leg of legs) {
    for (let second = 0; second < leg.seconds; second += 1) {
      driveOneSecond(leg);
      if (leg.hasSignal) fixes.push(takeFix());
    }
  }

  const events: SensedEvent[] = [
    { type: 'coarse', t: startAt, accuracyM: COARSE_ACCURACY_M, ...from },
    reading(startAt, 'automotive'),
    ...fixes.map((fix) => ({ type: 'fix' as const, ...fix })),
    reading(car.t, 'stationary'),
  ];
  return { fixes, events, distanceM: car.distanceM, endedAt: car.t };
}
