import { LABEL, placeLabels } from "../labels";
import { project, SCALES } from "../projection";

const skyline = Array.from({ length: 1800 }, (_, line) => ({
  altitudeDeg: 12 + 9 * Math.sin(line / 48) + 3 * Math.sin(line / 7),
}));
const peaks = Array.from({ length: 300 }, (_, index) => ({ azimuthDeg: (index * index * 7.31) % 360 }));

test.each(SCALES)("at %i points a degree, labels of full length keep apart, across north too", (scale) => {
  const labels = placeLabels(peaks, project(skyline, scale, { width: 390, height: 600 }), LABEL.height);
  const slant = (LABEL.slantDeg * Math.PI) / 180;
  const spines = labels.flatMap(({ azimuthDeg, y }, label) =>
    Array.from({ length: 15 }, (_, step) => {
      const along = (step * LABEL.maxLength) / 14;
      return {
        label,
        x: (azimuthDeg * scale + along * Math.cos(slant)) % (360 * scale),
        y: y - along * Math.sin(slant),
      };
    }),
  );
  const touch = (a, b) => a.label < b.label && (a.x - b.x) ** 2 + (a.y - b.y) ** 2 < 22 ** 2;

  expect(labels.length).toBeGreaterThan(20);
  expect(spines.filter((a) => spines.some((b) => touch(a, b)))).toEqual([]);
});
