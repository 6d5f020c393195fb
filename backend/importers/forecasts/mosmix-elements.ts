import type { Series, SeriesField } from "@gratweg/core/contract/weather";

const ZERO_CELSIUS_K = 273.15;
const KMH_PER_MS = 3.6;

interface Element {
  /** The first that has a value counts: MOSMIX_S lacks some, and gives others only now and then. */
  names: string[];
  convert?(value: number): number;
}

/** As in the DWD's MetElementDefinition.xml. */
const ELEMENTS: Partial<Record<SeriesField, Element>> = {
  tempC: { names: ["TTT"], convert: (kelvin) => kelvin - ZERO_CELSIUS_K },
  code: { names: ["ww"] },
  cloudPct: { names: ["Neff", "N"] },
  rainMm: { names: ["RR1c", "RR1"] },
  rainChancePct: { names: ["R101", "wwP"] },
  thunderChancePct: { names: ["wwT"] },
  windKmh: { names: ["FF"], convert: (ms) => ms * KMH_PER_MS },
  gustKmh: { names: ["FX1", "FX3"], convert: (ms) => ms * KMH_PER_MS },
  windFromDeg: { names: ["DD"] },
};

export const USED_ELEMENTS = new Set(Object.values(ELEMENTS).flatMap(({ names }) => names));

export function valuesOfElements(byName: ReadonlyMap<string, (number | null)[]>): Series["values"] {
  const fields = Object.entries(ELEMENTS).flatMap(([field, element]) => {
    const lists = element.names.map((name) => byName.get(name)).filter((list) => list !== undefined);
    const values = lists[0]?.map((_, step) => {
      const value = lists.find((list) => list[step] !== null)?.[step] ?? null;
      return value === null ? null : (element.convert?.(value) ?? value);
    });
    return values ? [[field, values] as const] : [];
  });
  return Object.fromEntries(fields);
}
