const SETTLEMENT_DELAY_MS = 3_600_000;

/** A week that closed at or before this is due to settle. The hour's delay lets Sunday's last drives arrive. */
export const settlementCutoff = (now: number) => new Date(now - SETTLEMENT_DELAY_MS);

/** An SQL expression for a driver's latest seat, which is the only one that can be unsettled. */
export const latestLeagueOf = (userIdSql: string) => `(
  SELECT league_id FROM driver_weeks WHERE user_id = ${userIdSql} AND league_id IS NOT NULL
  ORDER BY week_id DESC LIMIT 1)`;

/** An SQL expression for the tier of a driver's next seat. */
export const tierOf = (userIdSql: string) =>
  `coalesce((SELECT next_tier FROM week_results WHERE user_id = ${userIdSql} ORDER BY week_id DESC LIMIT 1), 1)`;
