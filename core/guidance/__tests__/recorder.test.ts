import { describe, expect, it } from "vitest";
import { cleanTrack } from "../../activities/clean-track";
import { measureTrack } from "../../activities/figures";
import { partsBetweenPauses } from "../../activities/track";
import { offsetPoint } from "../../geo/plane";
import { breakOff, EMPTY_RECORDER, record, recordedM } from "../recording/recorder";
import { walkAlong } from "./tiny-courses";

/** Each part ends with a pause. */
function recordAll(...parts) {
  let [recorder, mostHeld] = [EMPTY_RECORDER, 0];
  const track = [];
  for (const fix of parts.flatMap((fixes) => [...fixes, null])) {
    const next = fix ? record(recorder, fix) : breakOff(recorder);
    recorder = next.recorder;
    track.push(...next.settled);
    mostHeld = Math.max(mostHeld, recorder.stay?.points.length ?? 0);
  }
  return { track, distanceM: recordedM(recorder), mostHeld };
}

describe.each([3, 10])("with an error of %i m", (errorM) => {
  it.each([1, 2, 3])("a walk keeps its length, and two hours of rest add next to nothing (seed %i)", (seed) => {
    const walked = (rests) => recordAll(walkAlong("0,0 0,2000 1000,2000", { seed, errorM, rests }));
    const rested = walked([{ atM: 1000, minutes: 120 }]);
    expect(Math.abs(walked([]).distanceM / 3000 - 1)).toBeLessThan(0.08);
    expect(Math.abs(rested.distanceM / 3000 - 1)).toBeLessThan(0.1);
    expect(rested.mostHeld).toBeLessThan(60);
    expect(rested.track.every(({ time }, at) => at === 0 || time > rested.track[at - 1].time)).toBe(true);
  });
});

const zigzag = Array.from({ length: 21 }, (_, bend) => `${(bend % 2) * 60},${bend * 11}`).join(" ");

it.each([0, 3, 10])(
  "counts what the saved activity counts, with an error of %i m, a rest and a lost signal",
  (errorM) => {
    const fixes = walkAlong(zigzag, { errorM, rests: [{ atM: 900, minutes: 20 }] });
    const isHeard = ({ time }) => Math.abs(time - fixes[0].time - 300_000) > 120_000;
    const { track, distanceM } = recordAll(fixes.filter(isHeard));
    const saved = cleanTrack(partsBetweenPauses(track.map((point) => ({ ...point, ele: 1000, hr: null }))));
    expect(Math.abs(measureTrack(saved).distanceM - distanceM)).toBeLessThan(3);
  },
);

it("keeps switchbacks", () => {
  expect(recordAll(walkAlong(zigzag, { errorM: 3 })).distanceM / 1220).toBeGreaterThan(0.85);
});

it("leaves out coarse fixes, invalid ones, leaps and repeats", () => {
  const fixes = walkAlong("0,0 0,500");
  const far = (fix, changes) => ({ ...fix, ...offsetPoint(fix, 400, 0), time: fix.time + 500, ...changes });
  const junk = [{ accuracyM: 200 }, { accuracyM: -1 }, { accuracyM: null }, {}, { time: 0 }, { lat: NaN }];
  const spoilt = fixes.flatMap((fix, at) => (junk[at - 50] ? [fix, far(fix, junk[at - 50])] : fix));
  expect(recordAll(spoilt)).toEqual(recordAll(fixes));
});

it("counts nothing across a pause", () => {
  const later = walkAlong("0,3000 0,3500").map((fix) => ({ ...fix, time: fix.time + 3_600_000 }));
  const { track, distanceM } = recordAll(walkAlong("0,0 0,500"), later);
  expect(distanceM).toBeCloseTo(1000, -1);
  expect(track.filter(({ resumes }) => resumes)).toMatchObject([{ time: later[0].time }]);
});
