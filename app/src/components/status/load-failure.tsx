import { Unreachable } from "@gratweg/core/contract/client";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/utils/describe-error";
import { EmptyNotice } from "./empty-notice";
import { Notice } from "./notice";

interface Props {
  error: unknown;
  onRetry?: () => void;
  /** A notice among other content, where it would fill the screen. */
  compact?: boolean;
  /** What can be done without a connection, in place of the general advice. */
  offlineHint?: string;
}

export function LoadFailure({ error, onRetry, compact = false, offlineHint }: Props): ReactElement {
  const { t } = useTranslation();
  const offline = error instanceof Unreachable;
  const isGone = error instanceof Refusal && error.status === 404;
  const content = {
    icon: offline ? "cloud-off-outline" : "alert-circle-outline",
    message: (offline && offlineHint) || describeError(error),
    action: onRetry && !isGone ? { label: t("retry"), onPress: onRetry } : undefined,
  } as const;

  if (compact) return <Notice tone={offline ? "neutral" : "danger"} {...content} />;
  return (
    <EmptyNotice title={t(offline ? "offline.banner" : isGone ? "errors.notFound" : "errors.title")} {...content} />
  );
}
