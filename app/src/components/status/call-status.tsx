import type { ReactElement } from "react";
import { LoadFailure } from "./load-failure";
import { SlowCall } from "./slow-call";

interface Props {
  call: { isPending: boolean; error: unknown };
  onRetry: () => void;
}

/** Stands beside a form's button: why its call failed, or a retry when it is slow. */
export function CallStatus({ call, onRetry }: Props): ReactElement | null {
  if (call.isPending) return <SlowCall onRetry={onRetry} />;
  return call.error ? <LoadFailure compact error={call.error} /> : null;
}
