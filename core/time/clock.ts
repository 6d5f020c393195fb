export interface Clock {
  now(): Date;
}

/** Every Alpine country keeps this clock, so it is the zone of every place. */
export const ALPINE_TIME_ZONE = "Europe/Vienna";
