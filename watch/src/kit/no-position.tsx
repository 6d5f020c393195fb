import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Here } from "../hooks/useHere";
import { Line } from "./line";
import { Pill } from "./pill";

export function NoPosition({ isLocating, locate }: Here): ReactElement {
  const { t } = useTranslation("watch");
  return (
    <>
      <Line>{t("face.noPosition")}</Line>
      <Pill icon="crosshairs-gps" label={t("face.locate")} busy={isLocating} onPress={locate} />
    </>
  );
}
