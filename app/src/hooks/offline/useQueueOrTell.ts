import { useTranslation } from "react-i18next";
import type { EditKind } from "@/atoms/offline/edit-kind";
import { useSnackbar } from "../useSnackbar";
import { useQueueEdit } from "./useOutbox";

/** The function resolves to whether the edit is safe on the device. If it is not, the user has been told. */
export function useQueueOrTell<Input>(kind: EditKind<Input>): (input: Input) => Promise<boolean> {
  const { t } = useTranslation();
  const queueEdit = useQueueEdit(kind);
  const snackbar = useSnackbar();
  return (input) =>
    queueEdit(input).then(
      () => true,
      () => {
        snackbar.show(t("errors.storage"));
        return false;
      },
    );
}
