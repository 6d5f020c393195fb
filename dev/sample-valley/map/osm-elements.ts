import type { Tags } from "@gratweg/core/map/tags";
import type { NodeRecord, OsmContents, RelationRecord, WayRecord } from "../../formats/osm-pbf";
import { pointOf, type Spot } from "../sheet";
import type { Way } from "../ways/way";
import type { Area } from "./outlines";

export interface ValleyMap {
  points: (Spot & { tags: Tags })[];
  ways: Way[];
  areas: Area[];
}

type Member = RelationRecord["members"][number];

/** Numbers the map's objects. Whatever shares a position shares a node, which is what joins ways. */
export function toOsmElements(map: ValleyMap): OsmContents {
  const nodes = new Map<number, NodeRecord>();
  const ways: WayRecord[] = [];
  const relations: { members: Member[]; tags: Tags }[] = [];

  function addNode(spot: Spot, tags?: Tags): number {
    const decimetres = Math.round(spot.x * 10) * 1e6 + Math.round(spot.y * 10);
    if (!nodes.has(decimetres)) nodes.set(decimetres, { id: nodes.size + 1, tags, ...pointOf(spot) });
    return nodes.get(decimetres)!.id;
  }

  function addWay(line: Spot[], tags?: Tags, role: string = ""): Member {
    const nodeIds = line.map((spot) => addNode(spot)).filter((id, index, ids) => id !== ids[index - 1]);
    return { type: "way", id: ways.push({ id: ways.length + 1, nodeIds, tags }), role };
  }

  for (const point of map.points) addNode(point, point.tags);

  const routeMembers = new Map<Tags, Member[]>();
  for (const { line, tags, routes = [] } of map.ways) {
    const member = addWay(line, tags);
    for (const route of routes) routeMembers.set(route, [...(routeMembers.get(route) ?? []), member]);
  }
  for (const [tags, members] of routeMembers) relations.push({ members, tags: { type: "route", ...tags } });

  for (const { rings, tags } of map.areas) {
    if (rings.length === 1) addWay(rings[0]!, tags);
    else {
      const members = rings.map((ring, index) => addWay(ring, undefined, index === 0 ? "outer" : "inner"));
      relations.push({ members, tags: { type: "multipolygon", ...tags } });
    }
  }
  return {
    nodes: [...nodes.values()],
    ways,
    relations: relations.map((relation, index) => ({ id: index + 1, ...relation })),
  };
}
