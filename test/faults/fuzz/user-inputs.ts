import { Readable } from "node:stream";
import { gzipSync } from "node:zlib";
import {
  healthRecordsTask,
  offeredRoutesTask,
  prepareFileTask,
  stravaListTask,
} from "@gratweg/backend/activities/import/import-tasks";
import { importUpload } from "@gratweg/backend/activities/import/upload-files";
import { Vault } from "@gratweg/backend/encryption/vault";
import { uploadedFile } from "@gratweg/backend/http/upload";
import { cleanPhoto } from "@gratweg/backend/photos/clean-photo";
import { openingOf, openingWindow } from "@gratweg/backend/places/opening/opening";
import { DEFAULT_SETTINGS } from "@gratweg/core/account/settings";
import { toTrack } from "@gratweg/core/activities/track";
import { readGpxRoutes } from "@gratweg/core/gpx/gpx-routes";
import { readLift } from "@gratweg/core/lifts/read-lift";
import { paceOf } from "@gratweg/core/pace/pace";
import { readCoordinates } from "@gratweg/core/places/search/coordinates";
import { readWayFacts } from "@gratweg/core/routing/tags/way-facts";
import { writeFitActivity } from "@gratweg/dev/formats/fit-activity";
import { madeGpx, madeLine, madeTrack, TRAILHEAD } from "../../support/made-activities";
import { cameraPhoto } from "../../support/photo-spots";
import { scratchFolder } from "../../support/scratch-folder";
import { zipOf } from "../../support/zip-of";
import { IMPORTED_AT } from "./operator-files";

const PACE = paceOf(DEFAULT_SETTINGS);
const TRACK = madeTrack({ everyS: 150 });
const GPX = madeGpx({ name: "Horn", everyS: 150 });

const TCX = `<TrainingCenterDatabase><Activities><Activity Sport="Running"><Lap><Track>
${TRACK.map(
  ({ lat, lon, ele, t, hr }) =>
    `<Trackpoint><Time>${t}</Time><Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position><AltitudeMeters>${ele}</AltitudeMeters><HeartRateBpm><Value>${hr}</Value></HeartRateBpm></Trackpoint>`,
).join("\n")}
</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;

const PLANNED_GPX = `<gpx><rte><name>Horn</name>
<rtept lat="47.1023" lon="9.6079"><ele>1600</ele></rtept>
<rtept lat="47.1023" lon="9.6158"/>
<rtept lat="47.1095" lon="9.6158"><ele>1800</ele></rtept>
</rte></gpx>`;

const STRAVA_LIST = `Activity ID,Activity Date,Activity Name,Activity Type,Filename
101,"Jul 4, 2026, 6:00:00 AM",Horn,Hike,activities/101.gpx
102,"Jul 5, 2026, 6:00:00 AM","Lake, twice",Run,activities/102.fit.gz
`;

const HEALTH_EXPORT = `<HealthData>
<Record type="HKQuantityTypeIdentifierHeartRate" startDate="2026-07-04 08:10:00 +0200" value="131"/>
<Workout workoutActivityType="HKWorkoutActivityTypeHiking" startDate="2026-07-04 08:00:00 +0200" endDate="2026-07-04 09:00:00 +0200">
<WorkoutEvent type="HKWorkoutEventTypePause" date="2026-07-04 08:30:00 +0200"/>
<WorkoutRoute><FileReference path="/workout-routes/route.gpx"/></WorkoutRoute>
</Workout>
</HealthData>`;

const WAY_TAGS = `highway=track
sac_scale=hiking;T2-T3
mtb:scale=2+
tracktype=grade2
incline=12%
width=1.5 m
oneway:bicycle=-1
foot:conditional=no @ (Dec 20-Apr 30); yes @ (2027 Jan 1-2027 Mar 3 08:00-17:00)
`;

const LIFT_TAGS = `aerialway=chair_lift
aerialway:duration=7:30
aerialway:occupancy=4
opening_hours=Jun 15-Oct 20 08:30-16:45
`;

const readTrack = (content, packs) => prepareFileTask.run({ content }, packs);
const tagsIn = (text) => Object.fromEntries([...String(text).matchAll(/(.*?)=(.*)/g)].map((tag) => tag.slice(1)));

const DATA_DIR = scratchFolder();
const owner = { id: "hiker", vault: new Vault(Buffer.alloc(32)) };

async function readArchive(content, packs) {
  await uploadedFile(DATA_DIR, owner, "archive").write([content]);
  const context = { config: { DATA_DIR }, workers: { run: async (task, input) => task.run(input, packs) } };
  await importUpload(context, owner, { id: "archive", name: "export.zip" }, async (files) => {
    for (const file of files) await file.read();
  });
}

/** The readers of what users send and mappers type, each with a good sample. */
export const USER_INPUTS = [
  { name: "a GPX activity", text: GPX, read: readTrack },
  { name: "a gzipped activity", sample: gzipSync(GPX), read: readTrack },
  { name: "a TCX activity", text: TCX, read: readTrack },
  { name: "a FIT activity", sample: writeFitActivity([{ sport: "hiking", track: toTrack(TRACK) }]), read: readTrack },
  { name: "Strava's list", text: STRAVA_LIST, read: stravaListTask.run },
  { name: "a Health export", text: HEALTH_EXPORT, read: (content) => healthRecordsTask.run(Readable.from([content])) },
  {
    name: "an archive",
    sample: await zipOf({
      "activities.csv": STRAVA_LIST,
      "activities/101.gpx": PLANNED_GPX,
      "more.zip": await zipOf({ "a.gpx": PLANNED_GPX }),
    }),
    read: readArchive,
  },
  {
    name: "a GPX route on the phone",
    text: PLANNED_GPX,
    read: (content) =>
      readGpxRoutes({ name: "a.gpx", size: content.length, text: async () => String(content) }, PACE, async (points) =>
        points.map(() => 1700),
      ),
  },
  {
    name: "a GPX route on the server",
    text: PLANNED_GPX,
    read: (content, packs) => offeredRoutesTask.run({ content, pace: PACE }, packs),
  },
  { name: "a photo", sample: await cameraPhoto(), read: cleanPhoto, share: 0.1 },
  {
    name: "opening hours",
    text: 'Jun 15-Sep 30: Mo-Sa 08:00-sunset; Su,PH 09:00-14:00; 2027 Oct 1-10 off "works"',
    read: (text) =>
      openingOf({ ...TRAILHEAD, country: "li", openingHours: String(text) }, undefined, openingWindow(IMPORTED_AT)),
  },
  { name: "a way's tags", text: WAY_TAGS, read: (text) => readWayFacts(tagsIn(text), [], () => true) },
  {
    name: "a lift's tags",
    text: LIFT_TAGS,
    read: (text) => readLift(1, tagsIn(text), madeLine([0, 0, 0], [0, 900, 300])),
  },
  { name: "typed coordinates", text: `47°06'08.4"N 9°36'28.4"E`, read: (text) => readCoordinates(String(text)) },
];
