import type { LineTravel } from "@gratweg/core/contract/places";
import { makeEscapeKit, type UnlistedKit } from "@gratweg/core/escape/kit/make-kit";
import { surroundingsIn } from "../places/radar-tasks";
import { timetablePack } from "../transit/timetable-pack";
import type { Task } from "../workers/task";

export const escapeTask: Task<{ line: LineTravel; now: Date }, UnlistedKit> = {
  name: "escape-kit",
  run: ({ line, now }, packs) => makeEscapeKit(surroundingsIn(packs), packs.find(timetablePack), line, now),
};
