import type { RouteGuide } from "@gratweg/core/contract/guidance";
import { guideAlong, type GuidedLine } from "@gratweg/core/guidance/guide/route-guide";
import { surroundingsIn } from "../places/radar-tasks";
import { heightsTask } from "../saved-routes/heights-task";
import type { Task } from "../workers/task";

export const guideTask: Task<GuidedLine, RouteGuide> = {
  name: "route-guide",
  run: async (line, packs) => ({
    ...guideAlong(surroundingsIn(packs), line),
    groundM: await heightsTask.run(line.geometry, packs),
  }),
};
