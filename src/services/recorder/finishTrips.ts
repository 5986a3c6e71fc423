import { weekAt } from '@driving-tracker/contract';
import { settleTrip } from '@/recording/lifecycle/settle';
import type { Ending } from '@/recording/lifecycle/state';
import { assessDrive } from '@/recording/score';
import type { FinishedTrip } from '@/types/trip';
import type { Clock } from '../clock';
import type { Database, Queries } from '../database/types';
import { insertPoints, selectPoints } from '../trips/pointRows';
import { insertTrip } from '../trips/tripRows';
import { insertAttempt } from './attempts';
import type { RecorderNews } from './types';

async function finishTrip(queries: Queries, clock: Clock, id: string, ending: Ending): Promise<RecorderNews> {
  const { source, shortfall, stoppedByUser } = ending;
  const at = ending.startedAt + ending.clockShiftMs;
  const settled = settleTrip(ending, await selectPoints(queries, id));
  // The raw fixes go with the row: the walk from the car and a discarded trip leave no place behind.
  await queries.run('DELETE FROM trips WHERE id = ?', [id]);
  if (!settled) {
    await insertAttempt(queries, { at, source, outcome: shortfall });
    return { type: 'discarded', reason: shortfall, stoppedByUser };
  }

  const { points, ...measured } = settled;
  const { events, ...assessed } = assessDrive(points, measured.distanceM);
  const utcOffsetMin = clock.utcOffsetMin(measured.endedAt);
  const trip: FinishedTrip = {
    ...measured,
    ...assessed,
    id,
    source,
    state: 'done',
    utcOffsetMin,
    weekId: weekAt(measured.endedAt, utcOffsetMin),
    isNew: true,
    syncedAt: null,
    rankBefore: null,
    rankAfter: null,
  };
  await insertTrip(queries, trip, events);
  await insertPoints(queries, id, points);
  await queries.run('UPDATE trips SET opens_recap = (id = ?1) WHERE opens_recap = 1 OR id = ?1', [id]);
  await insertAttempt(queries, { at, source, outcome: trip.isPassenger ? 'keptAsPassenger' : 'kept' });
  return { type: 'finished', tripId: id };
}

/** Takes every `finishing` trip to done or discarded, including one that a kill left half-way. */
export function finishTrips(database: Database, clock: Clock): Promise<RecorderNews[]> {
  return database.transaction(async (queries) => {
    const closed = await queries.all<{ id: string; ending: string }>(
      "SELECT id, ending FROM trips WHERE state = 'finishing' ORDER BY rowid",
      [],
    );
    const news: RecorderNews[] = [];
    for (const { id, ending } of closed) news.push(await finishTrip(queries, clock, id, JSON.parse(ending) as Ending));
    return news;
  });
}
