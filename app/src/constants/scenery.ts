/** Photos are looked at on black in either theme. */
export const DARKROOM = { ground: "#000000", ink: "#FFFFFF" };

const day = {
  sky: ["#8FBFE6", "#CFE4F3", "#FBF1DF"],
  /** Red, green and blue of the ground, from the nearest to the furthest. */
  haze: [
    [28, 58, 46],
    [48, 92, 77],
    [88, 133, 134],
    [144, 175, 196],
    [200, 214, 231],
  ],
  crest: "#10261F",
  hatch: "#56615A",
  sunPath: "#B97A00",
  sunText: "#6B4700",
};

export type Scenery = typeof day;

const night: Scenery = {
  sky: ["#0B1526", "#22365A", "#8A6F7C"],
  haze: [
    [8, 14, 15],
    [16, 31, 35],
    [32, 54, 69],
    [58, 79, 108],
    [96, 105, 138],
  ],
  crest: "#A9BCD8",
  hatch: "#C9D2DC",
  sunPath: "#F5C518",
  sunText: "#F9DC74",
};

export const SCENERY = { day, night };
