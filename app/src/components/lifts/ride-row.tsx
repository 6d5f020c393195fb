import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/buttons/icon-button";
import { ListRow } from "@/components/display/list-row";
import { IconPlate } from "@/components/places/icon-plate";
import { StatusLine } from "@/components/places/status-line";
import { OfflineLabel } from "@/components/status/offline-label";
import type { LiftCheck } from "@/hooks/lifts/useLiftChecks";
import { useRideWords } from "@/hooks/lifts/useRideWords";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  check: LiftCheck;
  withBike: boolean;
  onRemove?: () => void;
}

export function RideRow({ check, withBike, onRemove }: Props): ReactElement {
  const { t } = useTranslation(["tours", "places"]);
  const format = useFormat();
  const { title, boarding, verdict, note } = useRideWords()(check);
  const { lift, reach, query } = check;
  const { durationMin, from } = check.stretch.ride;
  const source = lift?.hours[from].source ?? "none";
  const duration = t(lift?.isEstimated ? "lifts.aboutRide" : "lifts.ride", { time: format.duration(durationMin) });
  const remarks = [
    reach.status.comment,
    withBike && !lift?.carriesBikes && t("lifts.bikesUnknown"),
    source === "none" ? t("lifts.askOperator") : t(`places:opening.sources.${source}`),
    ...new Set(
      lift?.timetables.map(({ kind }) => (kind === "sample" || kind === "rebuilt") && t(`lifts.timetable.${kind}`)),
    ),
  ];

  return (
    <ListRow
      icon={<IconPlate icon="gondola" />}
      title={title}
      subtitle={`${boarding} · ${duration}`}
      action={onRemove && <IconButton icon="close" label={t("lifts.remove", { ride: title })} onPress={onRemove} />}
    >
      <StatusLine verdict={reach.verdict} label={verdict} note={note} comment={remarks.filter(Boolean).join("\n")} />
      <OfflineLabel query={query} />
    </ListRow>
  );
}
