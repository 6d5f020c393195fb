import type { Tags } from "@gratweg/core/map/tags";
import type { ImportRun } from "../importer";
import { blockProgress } from "./block-progress";
import { readBlocks, type Extract } from "./extract";
import { assemblePolygons, type MemberLines } from "./multipolygon";
import type { OsmConsumer, WayRun } from "./osm-consumer";
import { UNITS_PER_DEGREE, type PbfBlock } from "./pbf-block";
import { NO_ROUTES, type Relation } from "./relations";
import type { Survey } from "./survey";
import { editionOf } from "./way-copies";
import { closedIfGroundCover, knownRuns } from "./way-runs";

const MULTIPOLYGONS_PER_FLUSH = 1000;

/** Reads the extracts a second time, and hands each element to the consumers once. */
export class Feed {
  private readonly multipolygons: Relation[];
  private readonly routesByWay: Map<number, readonly Tags[]>;
  /** The node ids of the multipolygons' member ways, once they have been read. */
  private readonly linesByMember = new Map<number, number[][] | undefined>();

  constructor(
    private readonly survey: Survey,
    private readonly consumers: OsmConsumer[],
    private readonly progress: ImportRun["progress"],
  ) {
    this.multipolygons = survey.relations.ofType("multipolygon");
    this.routesByWay = survey.relations.routesByWay();
    for (const { wayIds } of this.multipolygons) for (const id of wayIds) this.linesByMember.set(id, undefined);
  }

  async run(): Promise<void> {
    await this.forEachBlock("Reading points", "nodeBlocks", (block) => this.feedNodes(block));
    await this.forEachBlock("Reading ways", "wayBlocks", (block, extract) => this.feedWays(block, extract));
    for (let start = 0; start < this.multipolygons.length; start += MULTIPOLYGONS_PER_FLUSH) {
      this.progress("Assembling areas", start / this.multipolygons.length);
      this.multipolygons.slice(start, start + MULTIPOLYGONS_PER_FLUSH).forEach((area) => this.feedMultipolygon(area));
      await this.flush();
    }
  }

  private async forEachBlock(
    step: string,
    kind: "nodeBlocks" | "wayBlocks",
    feed: (block: PbfBlock, extract: Extract) => void,
  ): Promise<void> {
    const places = this.survey.extracts.flatMap((extract) => extract[kind]);
    const advance = blockProgress(this.progress, step, places);
    for (const extract of this.survey.extracts) {
      for await (const [block, place] of readBlocks(extract, extract[kind])) {
        feed(block, extract);
        await this.flush();
        advance(place);
      }
    }
  }

  private feedNodes(block: PbfBlock): void {
    block.forEachNode((id, lat, lon, tags) => {
      if (!this.survey.nodes.isWinningCopy(id) || !tags) return;
      const node = { id, lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE, tags };
      for (const consumer of this.consumers) consumer.node?.(node);
    });
  }

  private feedWays(block: PbfBlock, extract: Extract): void {
    const { nodes, ways } = this.survey;
    for (const element of block.ways) {
      const { id } = element;
      const lines = ways.linesOf(element, editionOf(element, extract));
      if (lines.length === 0) continue;
      if (this.linesByMember.has(id)) this.linesByMember.set(id, lines);
      if (element.keys.length === 0) continue;
      const tags = block.tagsOf(element);
      const routes = this.routesByWay.get(id) ?? NO_ROUTES;
      for (const line of lines) {
        const runs = knownRuns(id, closedIfGroundCover(line, tags, nodes), nodes);
        for (const { nodeIds, nodeIndexes, coordinates } of runs) {
          const way = { id, tags, nodeIds, nodeIndexes, coordinates, routes };
          for (const consumer of this.consumers) consumer.way?.(way);
        }
      }
    }
  }

  private feedMultipolygon({ id, tags, wayIds, innerWayIds }: Relation): void {
    const members: WayRun[] = [];
    const lines: MemberLines = { outer: [], inner: [], isCut: false };
    const innerIds = new Set(innerWayIds);
    for (const wayId of wayIds) {
      for (const line of this.linesByMember.get(wayId) ?? [[]]) {
        const runs = knownRuns(wayId, line, this.survey.nodes);
        if (runs[0]?.nodeIds.length !== line.length) lines.isCut = true;
        members.push(...runs);
        for (const { coordinates } of runs) lines[innerIds.has(wayId) ? "inner" : "outer"].push(coordinates);
      }
    }
    const multipolygon = { id, tags, members, polygons: assemblePolygons(lines) };
    if (multipolygon.polygons.length === 0) return;
    for (const consumer of this.consumers) consumer.multipolygon?.(multipolygon);
  }

  private async flush(): Promise<void> {
    for (const consumer of this.consumers) await consumer.flush?.();
  }
}
