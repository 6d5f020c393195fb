import { Refusal } from "@gratweg/core/contract/refusal";
import type { Point } from "@gratweg/core/geo/point";
import { checkpointsOf, type Passage } from "@gratweg/core/segments/common-way";
import { lineUp } from "@gratweg/core/segments/line-up";
import { segmentsAlong, type SegmentOnRoute } from "@gratweg/core/segments/route-segments";
import { unpackTrack } from "../activities/packed-track";
import { placesPack } from "../places/places-pack";
import { graphPack } from "../routing/graph-pack";
import type { Task } from "../workers/task";

export interface Entrant {
  packedTrack: Uint8Array;
  efforts: Passage[];
}

export const segmentsAlongTask: Task<Point[], SegmentOnRoute[]> = {
  name: "segments-along",
  run: (line, packs) => segmentsAlong(line, packs.require(graphPack), packs.find(placesPack)),
};

export const lineUpTask: Task<{ own: Entrant; rival: Entrant }, ReturnType<typeof lineUp>> = {
  name: "line-up",
  run({ own, rival }) {
    const checkpoints = checkpointsOf(own.efforts, rival.efforts);
    if (checkpoints.length < 2)
      throw new Refusal(422, "no_common_way", "These two activities have no segment in common.");
    return lineUp(unpackTrack(own.packedTrack), unpackTrack(rival.packedTrack), checkpoints);
  },
};

export const segmentTasks = [segmentsAlongTask, lineUpTask];
