import {
  findSegmentsAlong,
  getReplay,
  getSegment,
  listRivals,
  listSegmentEfforts,
} from "@gratweg/core/contract/segments";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { describeHistory, pageOfEfforts, withBests } from "./history-service";
import { findRivals, prepareReplay } from "./replay-service";
import { SegmentFiles } from "./segment-files";
import { segmentsAlongTask } from "./segment-tasks";

export function segmentsRouter(context: ServerContext): Handler[] {
  const { db, packs, workers } = context;
  return [
    handle(getSegment, ({ input, user }) => describeHistory(new SegmentFiles(db, user), packs, input)),
    handle(listSegmentEfforts, ({ input, user }) => pageOfEfforts(new SegmentFiles(db, user), input)),
    handle(findSegmentsAlong, async ({ input: { line, sport }, user, response }) => ({
      items: await withBests(
        new SegmentFiles(db, user),
        await workers.run(segmentsAlongTask, line, { caller: response }),
        sport,
      ),
    })),
    handle(listRivals, async ({ input, user }) => ({ items: await findRivals(db, user, input.id) })),
    handle(getReplay, ({ input, user }) => prepareReplay(context, user, input)),
  ];
}
