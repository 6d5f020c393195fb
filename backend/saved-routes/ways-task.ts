import type { Stretch } from "@gratweg/core/contract/planning";
import type { DrawnLine } from "@gratweg/core/contract/ways";
import { stretchesAlong } from "@gratweg/core/routing/match/stretches-along";
import { graphPack } from "../routing/graph-pack";
import type { Task } from "../workers/task";

export const waysTask: Task<DrawnLine, Stretch[]> = {
  name: "ways",
  run: (line, packs) => stretchesAlong(packs.find(graphPack), line),
};
