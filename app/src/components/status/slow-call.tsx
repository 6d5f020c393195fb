import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { SLOW_CALL_MS } from "@/constants/timing";
import { useRestartCalls } from "@/hooks/api/useRestartCalls";
import { Notice } from "./notice";

interface Props {
  /** By default, the reads that are under way start again. */
  onRetry?: () => void;
}

/** Render it while a call is under way: it shows nothing at first, and then offers a retry. */
export function SlowCall({ onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const restartCalls = useRestartCalls();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    if (slow) return;
    const timer = setTimeout(() => setSlow(true), SLOW_CALL_MS);
    return () => clearTimeout(timer);
  }, [slow]);

  function retry(): void {
    setSlow(false);
    (onRetry ?? restartCalls)();
  }

  if (!slow) return null;
  return <Notice tone="neutral" icon="timer-sand" message={t("slow")} action={{ label: t("retry"), onPress: retry }} />;
}
