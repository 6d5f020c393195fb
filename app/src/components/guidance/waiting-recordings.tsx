import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { recordingEdit } from "@/atoms/guidance/recording-edit";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { usePendingEdits } from "@/hooks/offline/useOutbox";
import { Notice } from "../status/notice";

/** A tour that is not yet in the Feed must not look lost. */
export function WaitingRecordings(): ReactElement | null {
  const { t } = useTranslation("guidance");
  const count = usePendingEdits(recordingEdit).length;
  const message = t(useIsConnected() ? "finish.sending" : "finish.waiting", { count });
  return count > 0 ? <Notice icon="cloud-upload-outline" message={message} /> : null;
}
