import type { EscapeRequest } from "@gratweg/core/contract/escape";
import { surveyGround, type GroundSurvey } from "@gratweg/core/escape/kit/ground";
import { makeEscapeKit, type UnlistedKit } from "@gratweg/core/escape/kit/make-kit";
import { unpackGraph } from "@gratweg/core/escape/kit/pack-network";
import { snowPack } from "../conditions/snow/snow-pack";
import { surroundingsIn } from "../places/radar-tasks";
import { timetablePack } from "../transit/timetable-pack";
import type { Task } from "../workers/task";

export const escapeTask: Task<{ line: EscapeRequest; now: Date }, UnlistedKit & { ground: GroundSurvey }> = {
  name: "escape-kit",
  lane: "long",
  run({ line, now }, packs) {
    const kit = makeEscapeKit(surroundingsIn(packs), packs.find(timetablePack), line, now);
    const cover = packs.find(snowPack);
    return { ...kit, ground: surveyGround(unpackGraph(kit.network), (point) => cover?.cellAt(point) ?? null) };
  },
};
