import type { OpeningStatus, UnknownReason } from "@gratweg/core/contract/places";

export interface Reading {
  status: OpeningStatus;
  /** The status holds at least until this time, in epoch milliseconds. */
  until: number;
}

/** Gives the status at a time in epoch milliseconds. */
export type Schedule = (time: number) => Reading;

export function unknown(reason: UnknownReason, comment?: string): OpeningStatus {
  return { state: "unknown", reason, comment };
}

export function always(status: OpeningStatus): Schedule {
  return () => ({ status, until: Infinity });
}

export function combine(schedules: Schedule[], pick: (...statuses: OpeningStatus[]) => OpeningStatus): Schedule {
  let last: { time: number; readings: Reading[] } = { time: Infinity, readings: [] };
  return (time) => {
    // A season or a holiday outlasts many changes of the hours, and is not worked out again for each.
    const readings = schedules.map((schedule, index) =>
      time >= last.time && time < last.readings[index]!.until ? last.readings[index]! : schedule(time),
    );
    last = { time, readings };
    return {
      status: pick(...readings.map(({ status }) => status)),
      until: Math.min(...readings.map(({ until }) => until)),
    };
  };
}
