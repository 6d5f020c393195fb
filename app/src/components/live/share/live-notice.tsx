import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import { useLiveShare } from "@/hooks/live/useLiveShare";
import { useDebounced } from "@/hooks/useDebounced";

/** A stop that gets through at once needs no notice. */
const SETTLES_MS = 1000;

export function LiveNotice(): ReactElement | null {
  const { t } = useTranslation("live");
  const { isBehind, isStopping } = useLiveShare();
  const trouble = useDebounced(isStopping ? "isStopping" : isBehind ? "isBehind" : null, SETTLES_MS);
  return trouble && <Notice tone="caution" icon="access-point-off" message={t(`share.${trouble}`)} />;
}
