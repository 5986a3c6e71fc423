import { meanScore, type ScoreTotals } from '@driving-tracker/contract';
import type { Emitter } from '@/utils/observable';
import type { Database, SqlValue } from '../database/types';
import { selectRoute } from './pointRows';
import { selectEvents, selectTrips } from './tripRows';
import type { TripChange, TripStore, WeekTotals } from './types';

export function createTripStore(database: Database, changes: Emitter<TripChange>): TripStore {
  const first = async (clauses: string, params: SqlValue[]) =>
    (await selectTrips(database, `${clauses} LIMIT 1`, params))[0] ?? null;

  async function update(tripId: string, clauses: string, params: SqlValue[]) {
    await database.run(`UPDATE trips SET ${clauses}`, [tripId, ...params]);
    changes.emit({ type: 'updated', tripId });
  }

  return {
    list: ({ since = 0, after = { endedAt: Number.MAX_SAFE_INTEGER, id: '' }, limit }) =>
      selectTrips(database, 'AND ended_at >= ? AND (ended_at, id) < (?, ?) ORDER BY ended_at DESC, id DESC LIMIT ?', [
        since,
        after.endedAt,
        after.id,
        limit,
      ]),
    get: (tripId) => first('AND id = ?', [tripId]),
    hasTripsBefore: async (instant) => (await first('AND ended_at < ?', [instant])) !== null,
    route: (tripId) => selectRoute(database, tripId),
    events: (tripId) => selectEvents(database, tripId),

    async weekTotals(weekId) {
      const [row] = await database.all<Omit<WeekTotals, 'score'> & ScoreTotals>(
        `SELECT count(*) AS trips, total(distance_m) AS distanceM, total(score * distance_m) AS scoreMetres,
           total(distance_m) FILTER (WHERE score IS NOT NULL) AS scoredDistanceM
         FROM trips WHERE week_id = ? AND state = 'done' AND is_passenger = 0`,
        [weekId],
      );
      return { trips: row?.trips ?? 0, distanceM: row?.distanceM ?? 0, score: row ? meanScore(row) : null };
    },

    nextRecap: () => first('AND id = (SELECT id FROM trips WHERE opens_recap = 1)', []),
    markSeen: (tripId) => update(tripId, 'is_new = 0, opens_recap = 0 WHERE id = ?1', []),
    setPassenger: (tripId, isPassenger) =>
      update(tripId, 'is_passenger = ?2, synced_at = NULL WHERE id = ?1', [Number(isPassenger)]),

    async remove(tripId) {
      await database.transaction(async ({ run }) => {
        const finished = "FROM trips WHERE id = ? AND state = 'done'";
        await run(`INSERT OR IGNORE INTO removed_trips SELECT id ${finished} AND is_detached = 0`, [tripId]);
        await run(`DELETE ${finished}`, [tripId]);
      });
      await database.scrub();
      changes.emit({ type: 'removed', tripId });
    },

    unsynced: () =>
      database.transaction(async (queries) => ({
        trips: await selectTrips(queries, 'AND synced_at IS NULL AND is_detached = 0 ORDER BY ended_at', []),
        removedIds: (await queries.all<{ id: string }>('SELECT id FROM removed_trips ORDER BY rowid', [])).map(
          (row) => row.id,
        ),
      })),
    markSynced: (sent, at, rank) =>
      update(sent.id, 'synced_at = ?2, rank_before = ?3, rank_after = ?4 WHERE id = ?1 AND is_passenger = ?5', [
        at,
        rank?.rankBefore ?? null,
        rank?.rankAfter ?? null,
        Number(sent.isPassenger),
      ]),
    forgetRemoved: (tripId) => database.run('DELETE FROM removed_trips WHERE id = ?', [tripId]),
    detachFromAccount: () =>
      database.transaction(async ({ run }) => {
        await run("UPDATE trips SET is_detached = 1 WHERE state = 'done'", []);
        await run('DELETE FROM removed_trips', []);
      }),

    async erase() {
      await database.transaction(async ({ run, all }) => {
        // With foreign keys on, DELETE visits each of millions of points. Dropping frees whole pages, children first.
        const schema = await all<{ type: string; name: string; sql: string }>(
          'SELECT type, name, sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY rowid',
          [],
        );
        for (const { name } of schema.filter(({ type }) => type === 'table').reverse())
          await run(`DROP TABLE ${name}`, []);
        for (const { sql } of schema) await run(sql, []);
      });
      await database.scrub();
      changes.emit({ type: 'erased' });
    },
    subscribe: changes.subscribe,
  };
}
