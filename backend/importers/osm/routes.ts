import type { Tags } from "@gratweg/core/map/tags";
import { Column } from "@gratweg/core/routing/build/column";
import type { IdIndex } from "./id-index";
import type { MemberWay } from "./members";

const EMPTY_LIST = 0;

/** The tags of the routes that each way is on. Ways on the same routes share one list. */
export class RoutesByWay {
  private readonly routes: Tags[] = [];
  private readonly listByWay: Uint32Array;
  /** A list is a shorter list and one more route. Its number is the place after that pair. */
  private readonly links = new Column(Uint32Array);
  private readonly lists = new Map<number, readonly Tags[]>();

  constructor(private readonly ways: IdIndex) {
    this.listByWay = new Uint32Array(ways.size);
  }

  add(route: Tags, members: MemberWay[]): void {
    const { links, listByWay } = this;
    const lastWithoutRoute = links.length;
    const extended = new Map<number, number>();
    for (const { id } of members) {
      const way = this.ways.indexOf(id);
      if (way < 0 || listByWay[way]! > lastWithoutRoute) continue;
      const list = listByWay[way]!;
      if (!extended.has(list)) {
        links.push(list);
        links.push(this.routes.length);
        extended.set(list, links.length);
      }
      listByWay[way] = extended.get(list)!;
    }
    if (extended.size > 0) this.routes.push(route);
  }

  of(wayId: number): readonly Tags[] {
    const list = this.listByWay[this.ways.indexOf(wayId)]!;
    return this.lists.get(list) ?? this.spellOut(list);
  }

  private spellOut(list: number): readonly Tags[] {
    const links = this.links.values();
    const lastFirst: Tags[] = [];
    for (let rest = list; rest !== EMPTY_LIST; rest = links[rest - 2]!) lastFirst.push(this.routes[links[rest - 1]!]!);
    const routes = lastFirst.toReversed();
    this.lists.set(list, routes);
    return routes;
  }
}
