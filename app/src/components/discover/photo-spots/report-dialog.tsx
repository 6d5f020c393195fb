import {
  listPhotoSpots,
  reportPhotoSpot,
  reportReasonSchema,
  type ReportReason,
} from "@gratweg/core/contract/discover";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { ChipChoice } from "@/components/form/chip-choice";
import { CallStatus } from "@/components/status/call-status";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import type { Props } from "./take-down-dialog";

export function ReportDialog({ id, onDone, onDismiss }: Props): ReactElement {
  const { t } = useTranslation("discover");
  const [reason, setReason] = useState<ReportReason | "">("");
  const call = useApiMutation(reportPhotoSpot, { invalidates: [listPhotoSpots] });
  const choices = reportReasonSchema.options.map((value) => ({ value, label: t(`report.reasons.${value}`) }));

  function send(): void {
    if (reason) call.mutate({ id, reason }, { onSuccess: onDone });
  }

  return (
    <Dialog
      title={t("report.title")}
      message={t("report.message")}
      confirm={{ label: t("report.send"), disabled: !reason, busy: call.isPending, onPress: send }}
      onDismiss={onDismiss}
    >
      <ChipChoice wrap label={t("report.title")} choices={choices} value={reason} onChange={setReason} />
      <CallStatus call={call} onRetry={send} />
    </Dialog>
  );
}
