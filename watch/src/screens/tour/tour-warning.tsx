import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
import { SPACE } from "@/constants/layout";
import { useNow } from "@/hooks/useNow";
import type { TourView } from "@/services/guidance/tour-session";
import { BOX, CAP } from "../../kit/look";
import { Plate } from "../../kit/plate";

const SHOWN_MS = 10_000;
const CHECK_EVERY_MS = 5000;

interface Props {
  view: TourView;
  /** The sign then says it, and the line must stay in sight to lead back. */
  isSignAlarmed: boolean;
}

export function TourWarning({ view: { cannotStore, trackingFault }, isSignAlarmed }: Props): ReactElement | null {
  const { t } = useTranslation("guidance");
  const fault = trackingFault ?? (cannotStore && "storage");
  if (fault) return <Plate role="alert" tone="danger" title={t(`fault.${fault}`)} style={styles.warning} />;
  return isSignAlarmed ? null : <FreshWarning />;
}

/** Many watches have no speaker, so whatever warns is also written, over any screen. */
export function FreshWarning(): ReactElement | null {
  const { banners } = useAtomValue(tourViewAtom);
  const now = useNow(CHECK_EVERY_MS).getTime();
  const fresh = banners.filter(({ time }) => now - time < SHOWN_MS);
  const worst = fresh.find(({ tone }) => tone === "danger") ?? fresh.find(({ tone }) => tone === "caution");
  return worst ? <Plate role="alert" tone={worst.tone} title={worst.text} style={styles.warning} /> : null;
}

const styles = StyleSheet.create({
  warning: {
    position: "absolute",
    alignSelf: "center",
    width: BOX.width,
    bottom: CAP + SPACE.xs,
    pointerEvents: "none",
  },
});
