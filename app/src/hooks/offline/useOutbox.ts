import { useAtomValue, useStore } from "jotai";
import { useCallback, useMemo } from "react";
import type { EditKind } from "@/atoms/offline/edit-kind";
import { inputsOf, outboxAtom, queueEdit } from "@/atoms/offline/outbox-atom";

/** The function resolves once the edit is safe on the device, and rejects if it could not be stored. */
export function useQueueEdit<Input>(kind: EditKind<Input>): (input: Input) => Promise<void> {
  const store = useStore();
  return useCallback((input) => queueEdit(store, kind, input), [store, kind]);
}

/** The unconfirmed edits of one kind, oldest first, for a screen to lay over what the server last said. */
export function usePendingEdits<Input>(kind: EditKind<Input>): Input[] {
  const edits = useAtomValue(outboxAtom);
  return useMemo(() => inputsOf(edits, kind), [edits, kind]);
}
