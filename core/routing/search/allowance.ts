/** How much more work a caller allows. A step is a junction searched, or a point of the answer. */
export interface Allowance {
  steps: number;
}

/** The caller may start over where it has more time. */
export class AllowanceSpent extends Error {
  constructor() {
    super("The route needs more steps than were allowed.");
    this.name = "AllowanceSpent";
  }
}

export function spend(allowance: Allowance | undefined, steps: number): void {
  if (allowance && (allowance.steps -= steps) < 0) throw new AllowanceSpent();
}
