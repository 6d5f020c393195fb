import { getWeather } from "@gratweg/core/contract/weather";
import { expect, test } from "vitest";
import { at } from "../support/tiny-region";

export const STATION = { ...at(0, 0), ele: 1000, tempC: 15 };

export function weatherCases({ visitor, refusalOf, clock }) {
  test("the weather is corrected for height, and absent beyond 50 km", async () => {
    clock.set(null);
    const { hours, days, bestWindow } = await visitor(getWeather, { ...at(500, 0), ele: 2000 });
    expect(hours[0]).toMatchObject({ tempC: 8.5, condition: "clear" });
    expect(days).toHaveLength(7);
    expect(Date.parse(bestWindow.end) - Date.parse(bestWindow.start)).toBe(3 * 3_600_000);
    expect(await visitor(getWeather, at(51_000, 0))).toMatchObject({ hours: [], days: [], bestWindow: null });
    expect(await refusalOf(visitor(getWeather, { ...at(0, 0), ele: 20_000 }))).toBe("400 invalid_input");
  });
}
