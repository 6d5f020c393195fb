import type { Endpoint, InputOf } from "@gratweg/core/contract/endpoint";
import type { QueryKey } from "@tanstack/react-query";

export function endpointName({ method, path }: Pick<Endpoint, "method" | "path">): string {
  return `${method} ${path}`;
}

export const cacheKeys = {
  /** Matches every call of the endpoint, whatever its input. */
  endpoint: (endpoint: Endpoint): QueryKey => [endpointName(endpoint)],
  call: <E extends Endpoint>(endpoint: E, input: InputOf<E> | null): QueryKey => [endpointName(endpoint), input],
  pages: <E extends Endpoint>(endpoint: E, input: InputOf<E> | null): QueryKey => [
    endpointName(endpoint),
    input,
    "pages",
  ],
};
