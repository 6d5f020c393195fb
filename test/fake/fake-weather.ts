import { forecastFor } from "@gratweg/core/conditions/point-forecast";
import { getWeather } from "@gratweg/core/contract/weather";

/** It has no terrain, so a call without a height gets the forecast point's. */
export function fakeWeather({ forecasts = [], clock }) {
  return [[getWeather, ({ input }) => forecastFor(forecasts, { ele: null, ...input }, clock.now())]];
}
