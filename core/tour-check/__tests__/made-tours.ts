import { routeSpots } from "../../conditions/route-weather";
import { hourOf } from "../../conditions/series";
import { routeOptionsSchema } from "../../contract/planning";
import { offsetPoint } from "../../geo/plane";
import { lerp } from "../../math/interpolate";
import { DEFAULT_PACE } from "../../pace/pace";
import { planAlong } from "../../saved-routes/plan-along";

const VALLEY = { lat: 47.1, lon: 9.55, ele: 1000 };

export const at = (clock, day = 10) => new Date(`2027-07-${day}T${clock}:00+02:00`);

/** Through corners given as metres east, north and up. */
export function tour(...corners) {
  const point = ([east, north, up]) => ({ ...offsetPoint(VALLEY, east, north), ele: VALLEY.ele + up });
  const steps = corners
    .slice(1)
    .flatMap((to, leg) =>
      Array.from({ length: 50 }, (_, step) =>
        to.map((end, axis) => Math.round(lerp(corners[leg][axis], end, step / 50))),
      ),
    );
  const settings = { profile: "hike", pace: DEFAULT_PACE, options: routeOptionsSchema.parse({}) };
  return planAlong([...steps, corners.at(-1)].map(point), settings);
}

/** Fine weather, but for the fields given as functions of the hours since midnight of the first day. */
export function spotsFor({ geometry }, { hours = 200, ...given } = {}) {
  const fields = Object.entries({ tempC: () => 20, code: () => 0, rainMm: () => 0, gustKmh: () => 10, ...given });
  const values = Object.fromEntries(
    fields.map(([field, valueAt]) => [field, Array.from({ length: hours }, (_, hour) => valueAt(hour))]),
  );
  const head = { ...VALLEY, id: "a", name: null, publisher: "DWD", issuedAt: at("00:00").toISOString() };
  return routeSpots([{ ...head, isSample: false, firstHour: hourOf(at("00:00")), values }], geometry);
}
