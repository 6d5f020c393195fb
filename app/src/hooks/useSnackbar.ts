import { useSetAtom } from "jotai";
import { useMemo } from "react";
import { shownSnackbarAtom, type SnackbarMessage } from "@/atoms/snackbar-atom";
import { describeError } from "@/utils/describe-error";

interface Snackbar {
  show: (text: string, action?: SnackbarMessage["action"]) => void;
  showError: (error: unknown) => void;
}

export function useSnackbar(): Snackbar {
  const setMessage = useSetAtom(shownSnackbarAtom);
  return useMemo(
    () => ({
      show: (text, action) => setMessage({ text, action }),
      showError: (error) => setMessage({ text: describeError(error) }),
    }),
    [setMessage],
  );
}
