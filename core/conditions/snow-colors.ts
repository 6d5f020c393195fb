/** Violet, since the map's own white and blues already mean glaciers and water. */
export const SNOW_COLORS = { snow: "#7B5CE6", unseen: "#77808A" };
