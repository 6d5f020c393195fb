import { sportSchema, type Sport } from "@gratweg/core/contract/activities";
import { useMutation } from "@tanstack/react-query";
import { useStore } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { beginTour } from "@/atoms/guidance/tour-actions";
import { ACTIVITY_ICONS } from "@/components/activities/sport-icons";
import { useSnackbar } from "@/hooks/useSnackbar";
import { Page } from "../kit/page";
import { Pill } from "../kit/pill";
import { Waiting } from "../kit/waiting";

export function RecordScreen(): ReactElement {
  const { t } = useTranslation(["guidance", "activities"]);
  const store = useStore();
  const { showError } = useSnackbar();
  const { mutate: record, isPending } = useMutation({
    mutationFn: (sport: Sport) => beginTour(store, sport, null),
    onError: (error) => showError(error),
  });
  return (
    <Page title={t("record.title")}>
      {isPending ? (
        <Waiting />
      ) : (
        sportSchema.options.map((sport) => (
          <Pill
            key={sport}
            icon={ACTIVITY_ICONS[sport]}
            label={t(`activities:sport.${sport}`)}
            onPress={() => record(sport)}
          />
        ))
      )}
    </Page>
  );
}
