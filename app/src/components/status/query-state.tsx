import type { ReactNode } from "react";
import { LoadFailure } from "./load-failure";
import { Loading } from "./loading";

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  compact?: boolean;
  offlineHint?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever there is any, even after a failed refresh; otherwise why there is none. */
export function QueryState<Data>({ query, skeleton, compact, offlineHint, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <Loading skeleton={skeleton} />;
  return (
    <LoadFailure error={query.error} compact={compact} offlineHint={offlineHint} onRetry={() => void query.refetch()} />
  );
}
