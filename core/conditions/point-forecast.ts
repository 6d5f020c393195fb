import type { Forecast, PointSeries, WeatherDay, WeatherHour } from "../contract/weather";
import { atAlpineHour } from "../time/alpine-day";
import { alpineDayOf } from "../time/day";
import { isSunUp, type Daylight } from "../time/daylight";
import { bestOf, daylightOfWeek, goodWindows, type Outing, type RatedWindow } from "./best-window";
import { summariseHours } from "./day-summary";
import { chooseNeighbours, isForecastOutdated, sourceOf, type Target } from "./neighbours";
import type { ForecastStatus } from "./route-outlook";
import { hourOf, timeOfHour } from "./series";
import { weatherAt, type WeatherSpot } from "./weather-at";

export const POINT_WINDOW_MIN = 180;

/** An outdated forecast is still shown, with its age, but recommends no window. */
export function forecastFor(forecasts: readonly PointSeries[], target: Target, now: Date): Forecast {
  const neighbours = chooseNeighbours(forecasts, target);
  const source = sourceOf(neighbours);
  if (!source) return { hours: [], days: [], bestWindow: null, ele: target.ele, source };

  const spot = { ...target, ele: target.ele ?? source.nearest.ele, neighbours };
  const outing: Outing = { durationMin: POINT_WINDOW_MIN, startEveryMin: 60, weatherAt: (at) => weatherAt(spot, at) };
  const hours: WeatherHour[] = [];
  const days: WeatherDay[] = [];
  const windows: RatedWindow[] = [];
  daylightOfWeek(target, now).forEach((daylight, day) => {
    const midnight = atAlpineHour(now, 0, day);
    const [fromHour, toHour] = [Math.max(hourOf(now), hourOf(midnight)), hourOf(atAlpineHour(now, 0, day + 1))];
    const ofDay = hoursBetween(spot, fromHour, toHour, daylight);
    if (ofDay.length === 0) return;
    const good = isForecastOutdated(source, now) ? [] : goodWindows(outing, daylight, now);
    hours.push(...ofDay);
    windows.push(...good);
    days.push({
      date: alpineDayOf(midnight),
      ...summariseHours(ofDay),
      sunrise: daylight.sunrise.toISOString(),
      sunset: daylight.sunset.toISOString(),
      bestWindow: bestOf(good),
      isCutShort: ofDay.length < toHour - fromHour,
    });
  });
  return { hours, days, bestWindow: bestOf(windows), ele: spot.ele, source };
}

export function forecastStatus({ source, hours }: Forecast, now: Date): ForecastStatus {
  if (!source) return "none";
  if (hours.length === 0) return "runOut";
  return isForecastOutdated(source, now) ? "outdated" : "current";
}

/** What still holds of a forecast that was fetched earlier. */
export function whatIsLeft(forecast: Forecast, now: Date): Forecast {
  const isTrusted = forecastStatus(forecast, now) === "current";
  const ahead = (window: Forecast["bestWindow"]): Forecast["bestWindow"] =>
    isTrusted && window && new Date(window.end) > now ? window : null;
  const hours = forecast.hours.filter(({ time }) => hourOf(new Date(time)) >= hourOf(now));
  const today = alpineDayOf(now);
  const days = forecast.days
    .filter(({ date }) => hours.length > 0 && date >= today)
    .map((day) => ({ ...day, bestWindow: ahead(day.bestWindow) }));
  const bestWindow = ahead(forecast.bestWindow) ?? days.find((day) => day.bestWindow)?.bestWindow ?? null;
  return { ...forecast, hours, days, bestWindow };
}

function hoursBetween(spot: WeatherSpot, fromHour: number, toHour: number, daylight: Daylight): WeatherHour[] {
  const hours: WeatherHour[] = [];
  for (let hour = fromHour; hour < toHour; hour++) {
    const weather = weatherAt(spot, timeOfHour(hour));
    const halfPast = timeOfHour(hour + 0.5);
    const isDaylight = isSunUp(daylight, halfPast);
    if (weather) hours.push({ time: timeOfHour(hour).toISOString(), ...weather, isDaylight });
  }
  return hours;
}
