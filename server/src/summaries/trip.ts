import { localDateAt, offsetOfStamp, type TripSummary } from '@driving-tracker/contract';

/** A summary with its dates on the driver's own clock. */
export type Trip = ReturnType<typeof toTrip>;

export function toTrip(summary: TripSummary, now: number) {
  const end = Date.parse(summary.endedAt);
  const utcOffsetMin = offsetOfStamp(summary.endedAt);
  return {
    summary,
    end,
    utcOffsetMin,
    /** When the phone's clock had this offset. */
    offsetSeenAt: Math.min(now, end),
    startDate: localDateAt(end - summary.durationS * 1000, utcOffsetMin),
    endDate: localDateAt(end, utcOffsetMin),
  };
}
