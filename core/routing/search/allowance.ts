/** How many more junctions a caller lets its searches settle. */
export interface Allowance {
  junctions: number;
}

/** The searches used up their allowance. The caller may start over where it has more time. */
export class AllowanceSpent extends Error {
  constructor() {
    super("The search needs more steps than it was allowed.");
    this.name = "AllowanceSpent";
  }
}
