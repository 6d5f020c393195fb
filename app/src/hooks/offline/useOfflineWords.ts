import { isSameDay } from "date-fns/isSameDay";
import { useTranslation } from "react-i18next";
import { IN_THE_ALPS } from "@/utils/format/times";
import { useFormat } from "../useFormat";
import { useNow } from "../useNow";

/** The offline label, and under it the date where that was not today. */
export function useOfflineWords(): (updatedAt: number) => [label: string, ...date: string[]] {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  return (updatedAt) => [
    t("offline.label", { time: format.clock(updatedAt) }),
    ...(isSameDay(updatedAt, now, IN_THE_ALPS) ? [] : [format.date(updatedAt)]),
  ];
}
