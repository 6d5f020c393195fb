import { sportSchema } from "@gratweg/core/contract/activities";
import { useNavigation } from "@react-navigation/native";
import { useAtom, useStore } from "jotai";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { beginTour } from "@/atoms/guidance/tour-actions";
import { recordedSportAtom } from "@/atoms/guidance/tour-atom";
import { ACTIVITY_ICONS } from "@/components/activities/sport-icons";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { ChipChoice } from "@/components/form/chip-choice";
import { Screen } from "@/components/layout/screen";
import { OwnPosition } from "@/components/map/own-position";
import { AlpineMap } from "@/components/map/alpine-map";
import { useOpeningView } from "@/hooks/map/useOpeningView";
import { usePosition } from "@/hooks/usePosition";
import { useSnackbar } from "@/hooks/useSnackbar";
import type { MapCamera } from "@/utils/map/map-types";

const ZOOM = 15;

export function RecordSetup(): ReactElement {
  const { t } = useTranslation(["guidance", "activities"]);
  const store = useStore();
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const [sport, setSport] = useAtom(recordedSportAtom);
  const { position } = usePosition();
  const lastView = useOpeningView(undefined);
  const openingView = position ? { center: position, zoom: ZOOM } : lastView;
  const camera = useRef<MapCamera>(null);
  useEffect(() => void (position && camera.current?.easeTo({ center: position, zoom: ZOOM })), [position]);

  const sports = sportSchema.options.map((value) => ({
    value,
    label: t(`activities:sport.${value}`),
    icon: ACTIVITY_ICONS[value],
  }));
  return (
    <Screen
      title={t("record.title")}
      scroll={false}
      actions={<Button kind="text" label={t("record.routes")} onPress={() => navigation.navigate("SavedRoutes")} />}
      footer={
        <>
          <ChipChoice label={t("record.sport")} choices={sports} value={sport} onChange={setSport} />
          <Text variant="bodySmall" muted>
            {t("record.hint")}
          </Text>
          <Button
            icon="record-circle-outline"
            label={t("record.start")}
            onPress={() => void beginTour(store, sport, null).catch(showError)}
          />
        </>
      }
    >
      {openingView && (
        <AlpineMap ref={camera} openingView={openingView}>
          <OwnPosition />
        </AlpineMap>
      )}
    </Screen>
  );
}
