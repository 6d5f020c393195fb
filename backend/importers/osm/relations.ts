import type { Tags } from "@gratweg/core/map/tags";
import type { PbfBlock } from "./pbf-block";
import { MEMBER_TYPES, type PbfRelation } from "./pbf-elements";

export interface Relation {
  id: number;
  edition: number;
  tags: Tags;
  /** Its member ways, each once. */
  wayIds: number[];
  innerWayIds: number[];
}

export const NO_ROUTES: readonly Tags[] = [];

export function memberWayIds({ refs, types }: PbfRelation, where: (member: number) => boolean = () => true): number[] {
  return refs.filter((_, member) => MEMBER_TYPES[types[member]!] === "way" && where(member));
}

/** The routes and multipolygons of all extracts, each in its newest form. */
export class Relations {
  private readonly byId = new Map<number, Relation>();

  add(relation: PbfRelation, block: PbfBlock, edition: number): void {
    const { id, version, roles } = relation;
    const known = this.byId.get(id);
    if (known && version > 0 && version < known.edition) return;
    const tags = block.tagsOf(relation);
    if (!known && tags.type !== "route" && tags.type !== "multipolygon") return;
    // Some tools drop the members that lie outside an extract, so copies of one edition complete each other.
    const twin = known?.edition === edition ? known : undefined;
    const innerWayIds = memberWayIds(relation, (member) => block.text(roles[member]) === "inner");
    this.byId.set(id, {
      id,
      edition,
      tags,
      wayIds: [...new Set(memberWayIds(relation).concat(twin?.wayIds ?? []))],
      innerWayIds: innerWayIds.concat(twin?.innerWayIds ?? []),
    });
  }

  ofType(type: "route" | "multipolygon"): Relation[] {
    return [...this.byId.values()].filter(({ tags }) => tags.type === type);
  }

  routesByWay(): Map<number, readonly Tags[]> {
    const routesByWay = new Map<number, readonly Tags[]>();
    for (const { tags, wayIds } of this.ofType("route")) {
      // Ways on the same routes share one list.
      const extended = new Map<readonly Tags[], readonly Tags[]>();
      for (const wayId of wayIds) {
        const routes = routesByWay.get(wayId) ?? NO_ROUTES;
        if (!extended.has(routes)) extended.set(routes, [...routes, tags]);
        routesByWay.set(wayId, extended.get(routes)!);
      }
    }
    return routesByWay;
  }
}
