import type { Tags } from "@gratweg/core/map/tags";
import type { ImportRun } from "../importer";
import { blockProgress } from "./block-progress";
import { CopyReading } from "./copies";
import { readBlocks } from "./extract";
import { MemberLineStore } from "./member-lines";
import { memberWaysOf, type MemberWay } from "./members";
import { assemblePolygons, type MemberLines } from "./multipolygon";
import type { OsmConsumer, WayRun } from "./osm-consumer";
import { UNITS_PER_DEGREE, type PbfBlock } from "./pbf-block";
import { RoutesByWay } from "./routes";
import type { Survey } from "./survey";
import { closedIfGroundCover, knownRuns, withoutRepeatedSteps } from "./way-runs";

interface Relation {
  id: number;
  tags: Tags;
  /** A way may come more than once. */
  members: MemberWay[];
}

/** Reads the extracts a second time, and hands each element to the consumers once. */
export class Feed {
  private readonly wayCopies: CopyReading<number[]>;
  private readonly routes: RoutesByWay;
  private readonly memberLines: MemberLineStore;

  constructor(
    private readonly survey: Survey,
    private readonly consumers: OsmConsumer[],
    private readonly progress: ImportRun["progress"],
  ) {
    this.wayCopies = new CopyReading(survey.ways);
    this.routes = new RoutesByWay(survey.ways.index);
    this.memberLines = new MemberLineStore(survey.ways.index);
  }

  async run(): Promise<void> {
    await this.forEachBlock("Reading points", "nodeBlocks", (block) => this.feedNodes(block));
    await this.forEachRelation("Reading routes", ({ tags, members }) => {
      if (tags.type === "route") this.routes.add(tags, members);
      if (tags.type === "multipolygon") for (const { id } of members) this.memberLines.want(id);
    });
    await this.forEachBlock("Reading ways", "wayBlocks", (block) => this.feedWays(block));
    await this.forEachRelation("Assembling areas", (relation) => {
      if (relation.tags.type === "multipolygon") this.feedMultipolygon(relation);
    });
  }

  private async forEachBlock(
    step: string,
    kind: "nodeBlocks" | "wayBlocks" | "relationBlocks",
    feed: (block: PbfBlock) => void,
  ): Promise<void> {
    const places = this.survey.extracts.flatMap((extract) => extract[kind]);
    const advance = blockProgress(this.progress, step, places);
    for (const extract of this.survey.extracts) {
      for await (const [block, place] of readBlocks(extract, extract[kind])) {
        feed(block);
        for (const consumer of this.consumers) await consumer.flush?.();
        advance(place);
      }
    }
  }

  private forEachRelation(step: string, feed: (relation: Relation) => void): Promise<void> {
    const copies = new CopyReading<MemberWay[]>(this.survey.relations);
    return this.forEachBlock(step, "relationBlocks", (block) => {
      for (const relation of block.relations) {
        const [members, ...others] = copies.next(relation.id, memberWaysOf(relation, block));
        if (members) feed({ id: relation.id, tags: block.tagsOf(relation), members: members.concat(...others) });
      }
    });
  }

  private feedNodes(block: PbfBlock): void {
    const { nodes } = this.survey;
    block.forEachNode((id, lat, lon, tags) => {
      if (!nodes.place(id, lat, lon) || !tags) return;
      const node = { id, lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE, tags };
      for (const consumer of this.consumers) consumer.node?.(node);
    });
  }

  private feedWays(block: PbfBlock): void {
    const { nodes } = this.survey;
    for (const element of block.ways) {
      const { id } = element;
      const lines = withoutRepeatedSteps(this.wayCopies.next(id, element.refs));
      if (lines.length === 0) continue;
      this.memberLines.keepIfWanted(id, lines);
      if (element.keys.length === 0) continue;
      const tags = block.tagsOf(element);
      const routes = this.routes.of(id);
      for (const line of lines) {
        const runs = knownRuns(id, closedIfGroundCover(line, tags, nodes.index), nodes);
        for (const { nodeIds, nodeIndexes, coordinates } of runs) {
          const way = { id, tags, nodeIds, nodeIndexes, coordinates, routes };
          for (const consumer of this.consumers) consumer.way?.(way);
        }
      }
    }
  }

  private feedMultipolygon({ id, tags, members: memberWays }: Relation): void {
    const members: WayRun[] = [];
    const lines: MemberLines = { outer: [], inner: [], isCut: false };
    const innerIds = new Set(memberWays.filter((way) => way.isInner).map((way) => way.id));
    for (const wayId of new Set(memberWays.map((way) => way.id))) {
      const wayLines = this.memberLines.linesOf(wayId);
      if (wayLines.length === 0) lines.isCut = true;
      for (const line of wayLines) {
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
}
