/** No height moves further than this from the terrain model, and ripples of up to twice this count as noise. */
export const HEIGHT_SLACK_M = 4;

/**
 * Pulls a string taut between the first and the last height, keeping it within `slackM` of each height between.
 * Of all such lines it has the least ascent, and a steady climb stays exactly as it is. Changes `heights` in place.
 */
export function pullTaut(distances: ArrayLike<number>, heights: number[] | Float64Array, slackM: number): void {
  const last = heights.length - 1;
  for (let anchor = 0; anchor < last;) {
    // The slopes that still pass every point so far, and the points that set them.
    let [least, leastAt, most, mostAt] = [-Infinity, last, Infinity, last];
    let [bend, slope] = [last, 0];
    for (let index = anchor + 1; index <= last; index++) {
      const run = distances[index]! - distances[anchor]!;
      if (run === 0) continue;
      const rise = heights[index]! - heights[anchor]!;
      const slack = index === last ? 0 : slackM;
      const low = (rise - slack) / run;
      const high = (rise + slack) / run;
      if (low > most || high < least) {
        [bend, slope] = low > most ? [mostAt, most] : [leastAt, least];
        break;
      }
      if (low >= least) [least, leastAt] = [low, index];
      if (high <= most) [most, mostAt] = [high, index];
      slope = low;
    }
    for (let index = anchor + 1; index <= Math.min(bend, last - 1); index++) {
      heights[index] = heights[anchor]! + slope * (distances[index]! - distances[anchor]!);
    }
    anchor = bend;
  }
}
