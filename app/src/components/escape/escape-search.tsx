import { findEscapes, findWayBack } from "@gratweg/core/escape/find-escapes";
import { waysOut } from "@gratweg/core/escape/ways-out";
import type { UsableReading } from "@gratweg/core/guidance/reading";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ownRouteOf } from "@/atoms/escape/take-escape";
import { Text } from "@/components/display/text";
import type { TourProps } from "@/components/guidance/tour-props";
import { OfflineLabel } from "@/components/status/offline-label";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { TimetableNotices } from "@/components/transit/timetable-notices";
import { useEscapeArea } from "@/hooks/escape/useEscapeArea";
import { usePredicament } from "@/hooks/escape/usePredicament";
import { useFormat } from "@/hooks/useFormat";
import { EmergencyCard } from "./emergency-card";
import { EscapeList } from "./escape-list";
import { GapNotice } from "./gap-notice";
import { NoEscape } from "./no-escape";
import { WayBackCard } from "./way-back-card";

interface Props extends TourProps {
  position: UsableReading;
}

export function EscapeSearch({ tour, position }: Props): ReactElement {
  const { t } = useTranslation("escape");
  const format = useFormat();
  const predicament = usePredicament(tour, position);
  const { area, isLoading } = useEscapeArea(predicament);
  const ownPlan = ownRouteOf(tour)?.route.plan;
  const found = useMemo(() => {
    const ways = area && waysOut(area, predicament);
    return ways && { ...findEscapes(area, ways), start: ways.start, wayBack: ownPlan && findWayBack(ownPlan, ways) };
  }, [area, predicament, ownPlan]);

  if (isLoading) {
    return (
      <>
        <SkeletonRows count={3} />
        <EmergencyCard position={position} />
      </>
    );
  }
  if (!area || !found) return <NoEscape why={area ? "noWay" : "notStored"} position={position} />;

  const { confirmed, unconfirmed, start, wayBack } = found;
  const timetables = [...confirmed, ...unconfirmed].flatMap((way) => (way.kind === "stop" ? way.stop.timetables : []));
  return (
    <>
      <GapNotice from={position} start={start} />
      {wayBack && <WayBackCard tour={tour} way={wayBack} />}
      {confirmed.length === 0 && (
        <NoEscape why="nothingFits" position={position} hasFallback={unconfirmed.length > 0} />
      )}
      <EscapeList tour={tour} title={t("confirmed")} escapes={confirmed} isRecommended />
      <EscapeList tour={tour} title={t("unconfirmed")} escapes={unconfirmed} />
      <TimetableNotices timetables={timetables} at={predicament.now} />
      {confirmed.length > 0 && <EmergencyCard position={position} />}
      <Text variant="bodySmall" muted>
        {t("basis", { time: format.dayAndClock(area.madeAt) })}
      </Text>
      <OfflineLabel query={{ dataUpdatedAt: Date.parse(area.madeAt) }} />
    </>
  );
}
