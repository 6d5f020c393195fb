import { deletePhotoSpot, listPhotoSpots } from "@gratweg/core/contract/discover";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { CallStatus } from "@/components/status/call-status";
import { useApiMutation } from "@/hooks/api/useApiMutation";

export interface Props {
  id: string;
  onDone: () => void;
  onDismiss: () => void;
}

export function TakeDownDialog({ id, onDone, onDismiss }: Props): ReactElement {
  const { t } = useTranslation(["discover", "common"]);
  const call = useApiMutation(deletePhotoSpot, { invalidates: [listPhotoSpots] });
  const takeDown = (): void => call.mutate({ id }, { onSuccess: onDone });
  return (
    <Dialog
      title={t("takeDown.title")}
      message={t("takeDown.message")}
      confirm={{ kind: "danger", label: t("common:delete"), busy: call.isPending, onPress: takeDown }}
      onDismiss={onDismiss}
    >
      <CallStatus call={call} onRetry={takeDown} />
    </Dialog>
  );
}
