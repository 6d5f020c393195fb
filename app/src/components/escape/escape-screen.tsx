import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
import { Screen } from "@/components/layout/screen";
import { Notice } from "@/components/status/notice";
import { EmergencyCard } from "./emergency-card";
import { EscapeSearch } from "./escape-search";
import { NoEscape } from "./no-escape";
import { PositionNotice } from "./position-notice";

export function EscapeScreen(): ReactElement {
  const { t } = useTranslation("escape");
  const { tour } = useAtomValue(tourViewAtom);
  const position = tour?.state.position;
  return (
    <Screen title={t("title")}>
      {tour ? (
        <>
          <PositionNotice tour={tour} />
          {position ? <EscapeSearch tour={tour} position={position} /> : <NoEscape why="noPosition" position={null} />}
        </>
      ) : (
        <>
          <Notice title={t("noTour.title")} message={t("noTour.message")} />
          <EmergencyCard position={null} />
        </>
      )}
    </Screen>
  );
}
