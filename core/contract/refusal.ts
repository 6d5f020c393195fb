import { z } from "zod";
import type { Endpoint, ParsedInputOf } from "./endpoint";

export const refusalSchema = z.looseObject({ code: z.string(), message: z.string() });

/** An answer that says no and why. The server throws it, and the app's client throws it again. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Further fields of the answer's body. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = "Refusal";
  }
}

export function notFound(what: string): Refusal {
  return new Refusal(404, "not_found", `This ${what} was not found.`);
}

export function signInNeeded(): Refusal {
  return new Refusal(401, "sign_in_needed", "Please sign in.");
}

const MAX_ISSUES_NAMED = 3;

export function parseInput<E extends Endpoint>(endpoint: E, input: unknown): ParsedInputOf<E> {
  const result = endpoint.input.safeParse(input);
  if (result.success) return result.data as ParsedInputOf<E>;
  const causes = result.error.issues
    .slice(0, MAX_ISSUES_NAMED)
    .map(({ path, message }) => (path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message));
  throw new Refusal(400, "invalid_input", causes.join("; "));
}
