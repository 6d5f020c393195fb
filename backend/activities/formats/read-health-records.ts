import { posix } from "node:path";
import { StringDecoder } from "node:string_decoder";
import type { Samples, TimerEvent } from "@gratweg/core/activities/join-by-time";
import { sportNamed } from "@gratweg/core/activities/sports";
import type { Outing } from "@gratweg/core/activities/track";
import { lastIndexAtMost } from "@gratweg/core/math/interpolate";
import { Column } from "@gratweg/core/routing/build/column";
import { createXmlReader } from "@gratweg/core/xml/xml-reader";

// A reading is kept as one number, time × this + rate, so that millions sort as one typed array.
const RATES = 256;
const TIMER_EVENTS = new Map([
  ["HKWorkoutEventTypePause", false],
  ["HKWorkoutEventTypeResume", true],
]);

/** What Apple Health keeps of a workout outside its route file. */
export interface Workout extends Pick<Outing, "sport" | "device"> {
  timer: TimerEvent[];
  heart: Samples;
}

/** Streams an export's XML, which can be gigabytes, and gives the workouts by the name of their route file. */
export async function readHealthRecords(content: AsyncIterable<Uint8Array>): Promise<Map<string, Workout>> {
  const readings = new Column(Float64Array);
  const workouts: { attributes: Record<string, string>; timer: TimerEvent[]; routes: string[] }[] = [];
  const xml = createXmlReader({
    title: "Health export",
    code: "health_export",
    root: "HealthData",
    open(name, attributes) {
      if (name === "Record" && attributes.type === "HKQuantityTypeIdentifierHeartRate") {
        const [time, rate] = [timeOf(attributes.startDate), Math.round(Number(attributes.value))];
        if (time > 0 && rate > 0 && rate < RATES) readings.push(time * RATES + rate);
      } else if (name === "Workout") {
        // A parsed value is a slice that would keep its whole piece of the file in memory.
        workouts.push({ attributes: structuredClone(attributes), timer: [], routes: [] });
      } else if (name === "WorkoutEvent") {
        const [time, isRunning] = [timeOf(attributes.date), TIMER_EVENTS.get(attributes.type ?? "")];
        if (time > 0 && isRunning !== undefined) workouts.at(-1)?.timer.push({ time, isRunning });
      } else if (name === "FileReference") {
        workouts.at(-1)?.routes.push(structuredClone(posix.basename(attributes.path ?? "")));
      }
    },
  });
  const decoder = new StringDecoder();
  for await (const chunk of content) xml.write(decoder.write(chunk));
  xml.close();

  const sorted = readings.values().sort();
  const firstAfter = (time: number): number => lastIndexAtMost(sorted, time * RATES) + 1;
  return new Map(
    workouts.flatMap(({ attributes: { workoutActivityType, sourceName, startDate, endDate }, timer, routes }) => {
      const during = sorted.subarray(firstAfter(timeOf(startDate)), firstAfter(timeOf(endDate) + 1));
      const heart = { times: during.map((reading) => Math.floor(reading / RATES)), values: Uint8Array.from(during) };
      const workout = { sport: sportNamed(workoutActivityType) ?? "other", device: sourceName ?? null, timer, heart };
      return routes.map((route): [string, Workout] => [route, workout]);
    }),
  );
}

/** Such as "2026-03-29 09:32:42 +0200". */
function timeOf(text: string = ""): number {
  return Date.parse(text.replace(" ", "T").replace(" ", ""));
}
