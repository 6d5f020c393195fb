import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { recordingEdit } from "@/atoms/guidance/recording-edit";
import { isEditOf, markEditAtom, outboxAtom } from "@/atoms/offline/outbox-atom";
import { Pill } from "../kit/pill";
import { Plate } from "../kit/plate";

/** The recordings that exist only on the watch so far. */
export function Uploads(): ReactElement | null {
  const { t } = useTranslation(["watch", "common"]);
  const mark = useSetAtom(markEditAtom);
  const waiting = useAtomValue(outboxAtom).filter((edit) => isEditOf(edit, recordingEdit));
  const refused = waiting.filter(({ refusal }) => refusal !== undefined);
  if (waiting.length === 0) return null;
  return (
    <>
      <Plate
        tone={refused.length > 0 ? "danger" : "info"}
        title={t("menu.waiting", { count: waiting.length })}
        details={refused.map(({ refusal }) => refusal)}
      />
      {refused.length > 0 && (
        <Pill
          icon="upload"
          label={t("common:retry")}
          onPress={() => refused.forEach((edit) => void mark(edit, undefined))}
        />
      )}
    </>
  );
}
