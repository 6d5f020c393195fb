import { toTrack } from "@gratweg/core/activities/track";
import { Refusal } from "@gratweg/core/contract/refusal";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { writeFitActivity } from "@gratweg/dev/formats/fit-activity";
import { madeTrack } from "@gratweg/test/support/made-activities";
import { mutationsOf } from "@gratweg/test/support/mutations";
import { expect, test } from "vitest";
import { prepareFileTask } from "../import/import-tasks";

const TRACK = madeTrack({ everyS: 60 });
const [BEFORE, AFTER] = [TRACK.slice(0, 20), TRACK.slice(21)];

const FIT = writeFitActivity([
  { sport: "running", track: toTrack([...BEFORE, { ...AFTER[0], resumes: true }, ...AFTER.slice(1)]) },
  { sport: "transition", track: toTrack(madeTrack({ startAt: "2026-07-04T07:00:00Z" }).slice(0, 3)) },
  { sport: "cycling", track: toTrack(madeTrack({ startAt: "2026-07-04T07:05:00Z", everyS: 60 })) },
]);

const tcxPoint = ({ lat, lon, ele, t, hr }) => `<Trackpoint><Time>${t}</Time>
  <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
  <AltitudeMeters>${ele}</AltitudeMeters><HeartRateBpm><Value>${hr}</Value></HeartRateBpm></Trackpoint>`;
const tcxLap = (...tracks) =>
  `<Lap>${tracks.map((points) => `<Track>${points.map(tcxPoint).join("")}</Track>`).join("")}</Lap>`;
const TCX = Buffer.from(`   <?xml version="1.0"?><TrainingCenterDatabase><Activities><Activity Sport="Running">
  ${tcxLap(BEFORE.slice(0, 9))}${tcxLap(BEFORE.slice(9), AFTER)}<Creator><Name>Watch</Name></Creator>
  </Activity></Activities></TrainingCenterDatabase>`);

export function formatCases({ packs }) {
  const read = async (content) => (await prepareFileTask.run({ content }, packs)).outings.map(({ facts }) => facts);
  const PAUSED_RUN = {
    sport: "run",
    distanceM: expect.closeTo(1400 - planeDistanceM(BEFORE.at(-1), AFTER[0]), -1.3),
    ascentM: Math.round(200 - (AFTER[0].ele - BEFORE.at(-1).ele)),
    maxHr: Math.max(...TRACK.map(({ hr }) => hr)),
  };

  test("a FIT file gives each sport but no transition, and nothing across a stopped timer", async () => {
    expect(await read(FIT)).toMatchObject([PAUSED_RUN, { sport: "road", ascentM: 200 }]);
  });

  test("in a TCX file a new lap is no pause, and a second track in a lap is", async () => {
    expect(await read(TCX)).toMatchObject([{ ...PAUSED_RUN, device: "Watch" }]);
  });

  test("a damaged file is refused with a cause, or gives figures that are numbers", async () => {
    for (const content of [...mutationsOf(FIT, 80), ...mutationsOf(TCX, 40)]) {
      const result = await read(content).catch((error) => error);
      if (result instanceof Error) expect(result).toBeInstanceOf(Refusal);
      else
        for (const { distanceM, ascentM, movingSeconds } of result)
          expect(distanceM + ascentM + movingSeconds).not.toBeNaN();
    }
  });
}
