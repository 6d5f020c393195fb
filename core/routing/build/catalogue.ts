import type { EdgeFacts } from "../edge-facts";

/** Numbers distinct keys in the order in which they first come. */
export class Catalogue<Key> {
  private readonly numbers = new Map<Key, number>();

  numberOf(key: Key): number {
    let number = this.numbers.get(key);
    if (number === undefined) this.numbers.set(key, (number = this.numbers.size));
    return number;
  }

  keys(): Key[] {
    return [...this.numbers.keys()];
  }
}

export type Flag = { [Fact in keyof EdgeFacts]-?: true extends EdgeFacts[Fact] ? Fact : never }[keyof EdgeFacts];

/** Numbers distinct sets of facts. */
export class Kinds {
  readonly texts = new Catalogue<string>();
  private readonly facts: EdgeFacts[] = [];
  private readonly flagged: Partial<Record<Flag, number>>[] = [];

  kindOf(facts: EdgeFacts): number {
    const kind = this.texts.numberOf(JSON.stringify(facts).replace(/,"\w+":false/g, ""));
    this.facts[kind] ??= facts;
    this.flagged[kind] ??= {};
    return kind;
  }

  factsOf(kind: number): EdgeFacts {
    return this.facts[kind]!;
  }

  withFlag(kind: number, flag: Flag): number {
    return (this.flagged[kind]![flag] ??= this.kindOf({ ...this.factsOf(kind), [flag]: true }));
  }
}
