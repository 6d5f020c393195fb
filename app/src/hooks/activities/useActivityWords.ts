import type { PublicActivity } from "@gratweg/core/contract/activities";
import { useTranslation } from "react-i18next";
import { useFormat } from "../useFormat";

type Described = Pick<PublicActivity, "name" | "isUnnamed" | "sport" | "startedAt" | "locality" | "timeZone">;

export function useActivityWords({ name, isUnnamed, sport, startedAt, locality, timeZone }: Described): {
  title: string;
  subtitle: string;
} {
  const { t } = useTranslation("activities");
  const format = useFormat().inZone(timeZone);
  const sportName = t(`sport.${sport}`);
  const facts = [
    !isUnnamed && sportName,
    `${format.date(startedAt)}, ${format.clock(startedAt)}`,
    locality !== name && locality,
  ];
  return { title: isUnnamed ? sportName : name, subtitle: facts.filter(Boolean).join(" · ") };
}
