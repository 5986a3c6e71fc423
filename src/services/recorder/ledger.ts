import { FRESH_STATE, type Effect, type RecorderState } from '@/recording/lifecycle/state';
import type { TrackPoint } from '@/types/trip';
import type { Database, Queries } from '../database/types';
import { insertPoints } from '../trips/pointRows';
import { insertAttempt } from './attempts';

export async function loadState(database: Database): Promise<RecorderState> {
  const [row] = await database.all<{ json: string }>('SELECT json FROM recorder_state', []);
  return row ? (JSON.parse(row.json) as RecorderState) : FRESH_STATE;
}

function write(queries: Queries, effect: Effect): Promise<void> | undefined {
  switch (effect.type) {
    case 'open':
      return queries.run("INSERT INTO trips (id, state, source, started_at) VALUES (?, 'recording', ?, ?)", [
        effect.tripId,
        effect.source,
        effect.startedAt,
      ]);
    case 'close':
      return queries.run("UPDATE trips SET state = 'finishing', ending = ? WHERE id = ?", [
        JSON.stringify(effect.ending),
        effect.tripId,
      ]);
    case 'drop':
      return queries.run('DELETE FROM trips WHERE id = ?', [effect.tripId]);
    case 'miss':
      return insertAttempt(queries, effect);
  }
}

/** Holds effects until they are committed with the state that they led to, so a failed write loses nothing. */
export function createLedger(database: Database, stored: RecorderState) {
  let storedJson = JSON.stringify(stored);
  let effects: Effect[] = [];
  // By time, so that a batch offered again and again takes no more room.
  const pointsByTrip = new Map<string, Map<number, TrackPoint>>();

  /** Starts again from a state that needs no writing. */
  function restart(json: string) {
    storedJson = json;
    effects = [];
    pointsByTrip.clear();
  }

  return {
    async erase() {
      restart(JSON.stringify(FRESH_STATE));
      await database.transaction(async ({ run }) => {
        await run("DELETE FROM trips WHERE state <> 'done'", []);
        await run('DELETE FROM recorder_state', []);
      });
    },
    add(effect: Effect) {
      if (effect.type !== 'point') return void effects.push(effect);
      const points = pointsByTrip.get(effect.tripId) ?? new Map<number, TrackPoint>();
      if (!points.has(effect.point.t)) points.set(effect.point.t, effect.point);
      pointsByTrip.set(effect.tripId, points);
    },
    async commit(state: RecorderState) {
      const json = JSON.stringify(state);
      if (json === storedJson && effects.length === 0 && pointsByTrip.size === 0) return;
      await database.transaction(async (queries) => {
        await queries.run('INSERT OR REPLACE INTO recorder_state VALUES (1, ?)', [json]);
        for (const effect of effects) await write(queries, effect);
        for (const [tripId, points] of pointsByTrip) await insertPoints(queries, tripId, [...points.values()]);
      });
      restart(json);
    },
  };
}
