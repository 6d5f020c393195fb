import { runsOf } from "../conditions/even-points";
import type { RouteWeather } from "../conditions/route-outlook";
import type { Passing } from "../conditions/route-weather";
import { hourOf, timeOfHour } from "../conditions/series";
import { weatherAt, type WeatherSpot } from "../conditions/weather-at";
import type { Deadline } from "./deadline";

/** Every start that is tried asks about the same hours. A spot's neighbours stay the same array when it is copied. */
const thunderByHour = new WeakMap<WeatherSpot["neighbours"], Map<number, boolean>>();

/** Each part of the way must be behind the walker before thunder begins there. One that is over by then sets none. */
export function thunderDeadlines({ passings, source }: RouteWeather, from: Date, until: Date): Deadline[] {
  const onsets = passings.map((passing) => onsetHour(passing, hourOf(from), hourOf(until)));
  return runsOf(onsets, (hour) => hour).map(({ last }) => {
    const time = timeOfHour(onsets[last]!).getTime();
    const doubt = source?.isSample ? "sample" : undefined;
    return { kind: "thunder", atM: passings[last]!.spot.atM, by: time - 1, time, doubt };
  });
}

function onsetHour({ spot, time }: Passing, firstHour: number, lastHour: number): number | null {
  let hour = hourOf(time);
  while (!thunders(spot, hour)) if (++hour > lastHour) return null;
  while (hour > firstHour && thunders(spot, hour - 1)) hour--;
  return hour;
}

function thunders(spot: WeatherSpot, hour: number): boolean {
  let known = thunderByHour.get(spot.neighbours);
  if (!known) thunderByHour.set(spot.neighbours, (known = new Map<number, boolean>()));
  if (!known.has(hour)) known.set(hour, weatherAt(spot, timeOfHour(hour))?.condition === "thunder");
  return known.get(hour)!;
}
