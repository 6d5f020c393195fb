import type { ApiClient } from "@gratweg/core/contract/client";
import type { Endpoint, InputOf } from "@gratweg/core/contract/endpoint";
import { endpointName } from "@/constants/cache-keys";
import type { Store } from "../store";

export interface SendContext {
  /** Calls as the account that made the edit, and rejects if that account has left the device by the time of the answer. */
  call: ApiClient["call"];
  store: Store;
}

/** One kind of change that can wait in the outbox. Its input is stored as JSON. */
export interface EditKind<Input> {
  /** Stored with each edit, so it must never change. */
  name: string;
  /** Must be safe to repeat: when an answer is lost, the edit is sent again. */
  send(input: Input, context: SendContext): Promise<unknown>;
  /** Names the edit to its user, should the server refuse it. */
  describe(input: Input): string;
  /** Offered in the place of a retry, for a refused edit that can only be kept in another form. */
  rescue?(input: Input, store: Store): { label: string; run(): Promise<unknown> } | undefined;
  /** Read again before the edit leaves the outbox, so that no screen flickers back to the old state. */
  invalidates?: Endpoint[];
}

/** The kind of edit that is one call of an endpoint. */
export function endpointEdit<E extends Endpoint>(
  endpoint: E,
  options: Pick<EditKind<InputOf<E>>, "describe" | "invalidates">,
): EditKind<InputOf<E>> {
  return { name: endpointName(endpoint), send: (input, { call }) => call(endpoint, input), ...options };
}
