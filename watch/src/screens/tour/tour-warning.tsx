import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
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

/** Many watches have no speaker, so whatever warns is also written. */
export function TourWarning({
  view: { banners, cannotStore, trackingFault },
  isSignAlarmed,
}: Props): ReactElement | null {
  const { t } = useTranslation("guidance");
  const now = useNow(CHECK_EVERY_MS).getTime();
  const fault = trackingFault ?? (cannotStore && "storage");
  if (fault) return <Plate role="alert" tone="danger" title={t(`fault.${fault}`)} style={styles.warning} />;

  const fresh = isSignAlarmed ? [] : banners.filter(({ time }) => now - time < SHOWN_MS);
  const worst = fresh.find(({ tone }) => tone === "danger") ?? fresh.find(({ tone }) => tone === "caution");
  return worst ? <Plate role="alert" tone={worst.tone} title={worst.text} style={styles.warning} /> : null;
}

const styles = StyleSheet.create({
  warning: { position: "absolute", alignSelf: "center", width: BOX.width, bottom: CAP + SPACE.xs },
});
