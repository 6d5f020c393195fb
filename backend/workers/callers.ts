/** Whoever waits for a result, such as a call's `response`. */
export interface Caller {
  readonly destroyed: boolean;
}

/** For work that is done once for all who ask for it at the same time. */
export class SharedCallers {
  private readonly byKey = new Map<string, Set<Caller>>();

  /** `all` has left once every caller that waits for the key has. */
  async waitFor<Result>(key: string, caller: Caller, work: (all: Caller) => Promise<Result>): Promise<Result> {
    const callers = this.byKey.get(key) ?? new Set<Caller>();
    this.byKey.set(key, callers.add(caller));
    try {
      return await work({
        get destroyed() {
          return [...callers].every(({ destroyed }) => destroyed);
        },
      });
    } finally {
      callers.delete(caller);
      if (callers.size === 0) this.byKey.delete(key);
    }
  }
}
