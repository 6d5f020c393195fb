export interface WalkerSettings {
  /** How many times faster than life. The clock keeps up, so the pace stays the planned one. */
  speed: number;
  /** It waits at this distance along the route. */
  stopAtM: number | null;
  /** How far to the right of the route it walks. */
  strayM: number;
  hasSignal: boolean;
  /** Gives a phone the heart rate that otherwise only a watch has. */
  wearsStrap?: boolean;
  /** σ of the drifting position error. Read when a tour starts. */
  errorM: number;
}

const DEFAULTS: WalkerSettings = { speed: 4, stopAtM: null, strayM: 0, hasSignal: true, errorM: 3 };
const STRAY_M = 90;

export function walkerSettings(): WalkerSettings {
  return { ...DEFAULTS, ...standIns.walker };
}

function control(change: (settings: WalkerSettings) => Partial<WalkerSettings>): () => void {
  return () => void (standIns.walker = { ...standIns.walker, ...change(walkerSettings()) });
}

export const WALKER_CONTROLS = {
  Faster: control(({ speed }) => ({ speed: speed * 2 })),
  Slower: control(({ speed }) => ({ speed: Math.max(1, speed / 2) })),
  "Stray / return": control(({ strayM }) => ({ strayM: strayM ? 0 : STRAY_M })),
  "Signal off / on": control(({ hasSignal }) => ({ hasSignal: !hasSignal })),
};
