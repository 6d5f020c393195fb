import { randomUUID } from "node:crypto";
import { factsOf, summaryOf } from "@gratweg/core/activities/activity-record";
import { cleanTrack } from "@gratweg/core/activities/clean-track";
import { entryOf, latestFirst, matching, totalsOf } from "@gratweg/core/activities/feed";
import { outingsOfGpx } from "@gratweg/core/activities/gpx-outings";
import { publicViewOf } from "@gratweg/core/activities/public-view";
import { isSameOuting } from "@gratweg/core/activities/same-outing";
import { recordedParts, toTrackPoints } from "@gratweg/core/activities/track";
import {
  changeActivity,
  getActivity,
  getActivityTotals,
  listActivities,
  saveRecording,
} from "@gratweg/core/contract/activities";
import { getImport, NOTHING_IMPORTED, startImport } from "@gratweg/core/contract/imports";
import { readCursor, toPage } from "@gratweg/core/contract/paging";
import { notFound } from "@gratweg/core/contract/refusal";
import { createGpxReader } from "@gratweg/core/gpx/read-gpx";

const WITHOUT_A_MAP = { summits: [], locality: null, weather: null };
const NEW = { visibility: "private", photoIds: [], twinOfId: null, isSample: false };

/** It reads GPX files, each at once. */
export function fakeActivities({ clock }) {
  const stored = [];
  const imports = new Map();
  const allOf = (user) => stored.filter(({ record }) => record.ownerId === user?.id);
  const entriesOf = (user) =>
    allOf(user)
      .map(({ record }) => ({ ...entryOf(record), record }))
      .sort(latestFirst);

  function store(user, outing, source, id = randomUUID()) {
    const track = cleanTrack(outing.parts);
    const known = allOf(user).find((each) => isSameOuting(each.track, track));
    if (known) return { ...known, isKnown: true };
    const origin = { id, ownerId: user.id, source, externalId: `${source === "recorded" ? "gratweg" : "file"}:${id}` };
    stored.push({ track, record: { ...origin, ...factsOf(outing, track), ...WITHOUT_A_MAP, ...NEW } });
    return stored.at(-1);
  }

  async function importFile({ user, file }) {
    const text = await (await fetch(file.uri)).text();
    const report = {
      ...NOTHING_IMPORTED,
      id: randomUUID(),
      file: file.name,
      bytes: text.length,
      filesRead: 1,
      filesFound: 1,
    };
    try {
      for (const outing of outingsOfGpx(createGpxReader().write(text).close())) {
        report[store(user, outing, "import-service").isKnown ? "duplicates" : "imported"]++;
      }
    } catch ({ code, message }) {
      Object.assign(report, { skipped: [{ file: file.name, code, message }], skippedCount: 1 });
    }
    imports.set(`${user.id} ${report.id}`, { ...report, status: "done", createdAt: clock.now() });
    return { id: report.id };
  }

  function read({ input: { id }, user }) {
    const { record, track } = stored.find((each) => each.record.id === id) ?? {};
    if (user && record?.ownerId === user.id)
      return { ...summaryOf(record, ""), track: toTrackPoints(track), efforts: [], twins: [] };
    if (record?.visibility !== "public") throw notFound("activity");
    return publicViewOf(record, track, [], "");
  }

  function change({ input: { id, name, ...labels }, user }) {
    const { record } = allOf(user).find((each) => each.record.id === id) ?? {};
    if (!record) throw notFound("activity");
    Object.assign(record, labels, name && { givenName: name });
    return read({ input: { id }, user });
  }

  function list({ input, user }) {
    const entries = entriesOf(user).filter(matching(input));
    const rest = entries.slice(entries.findIndex(({ id }) => input.cursor && id === readCursor(input.cursor).id) + 1);
    const summaries = rest.map(({ record }) => summaryOf(record, ""));
    return toPage(summaries, input.limit, ({ startedAt }) => new Date(startedAt));
  }

  return [
    [startImport, importFile],
    [getImport, ({ input, user }) => imports.get(`${user.id} ${input.id}`) ?? Promise.reject(notFound("import"))],
    [
      saveRecording,
      ({ input, user }) =>
        summaryOf(store(user, { ...input, parts: recordedParts(input.track) }, "recorded", input.id).record, ""),
    ],
    [listActivities, list],
    [getActivityTotals, ({ input, user }) => totalsOf(entriesOf(user), input)],
    [getActivity, read],
    [changeActivity, change],
  ];
}
