import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { tourSessionAtom, tourViewAtom } from "@/atoms/guidance/tour-atom";
import { Notice } from "@/components/status/notice";
import type { TourProps } from "../tour-props";

export function LocationNotice({ tour }: TourProps): ReactElement | null {
  const { t } = useTranslation(["guidance", "common"]);
  const session = useAtomValue(tourSessionAtom);
  const { trackingFault } = useAtomValue(tourViewAtom);
  if (!trackingFault || tour.state.phase !== "running") return null;

  const isInAppSettings = Platform.OS !== "web" && (trackingFault === "refused" || trackingFault === "coarse");
  const action = isInAppSettings
    ? { label: t("fault.settings"), onPress: () => void Linking.openSettings() }
    : { label: t("common:retry"), onPress: () => void session.resume() };
  return <Notice tone="danger" message={t(`fault.${trackingFault}`)} action={action} />;
}
