export const FEATURE_SOURCE = "features";
export const RELIEF_SOURCE = "relief";
export const CONTOUR_SOURCE = "contours";
export const OUTSIDE_SOURCE = "outside";
export const SNOW_SOURCE = "snow";
export const GOOGLE_SOURCE = "google";

/** Routes and other overlays go beneath this layer, so that names stay readable. Every style has it. */
export const FIRST_LABEL_LAYER = "trail-name";

/** The layers whose features carry a `placeId`. Every style has them. */
export const PLACE_LAYERS = ["place-inn", "place-pass", "place-summit", "place-hut"];
