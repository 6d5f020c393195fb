import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MapButton } from "../buttons/map-button";
import { WinterLegend } from "../conditions/winter/winter-legend";
import { Dialog } from "../dialog/dialog";
import { LegendEntries } from "./legend-entries";
import { LegendSource } from "./legend-source";

export function MapLegend(): ReactElement {
  const { t } = useTranslation("legend");
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <MapButton icon="map-legend" label={t("title")} onPress={() => setOpen(true)} />
      <Dialog visible={isOpen} title={t("title")} onDismiss={() => setOpen(false)}>
        <WinterLegend />
        <LegendEntries />
        <LegendSource />
      </Dialog>
    </>
  );
}
