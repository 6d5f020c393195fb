import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
import { SIGN_COLORS } from "@/components/guidance/sign/sign-colors";
import { SignSymbol } from "@/components/guidance/sign/sign-symbol";
import type { TourProps } from "@/components/guidance/tour-props";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useSign } from "@/hooks/guidance/useSign";
import { Line } from "../../kit/line";
import { BOX } from "../../kit/look";
import { TourGist } from "./tour-gist";
import { TourLine } from "./tour-line";
import { TourWarning } from "./tour-warning";

export function TurnPage({ tour }: TourProps): ReactElement {
  const { t } = useTranslation("guidance");
  const view = useAtomValue(tourViewAtom);
  const { tone, symbol, distance, title, detail } = useSign(view);
  const colors = SIGN_COLORS[tone];
  const ink = { color: colors.text, maxFontSizeMultiplier: 1.15 };
  return (
    <View style={styles.page}>
      <TourLine tour={tour} />
      <View role="group" aria-label={t("sign.label")} style={[styles.sign, { backgroundColor: colors.fill }]}>
        <Row gap={SPACE.xs}>
          <SignSymbol symbol={symbol} size={34} color={colors.symbol} />
          <Line variant="headlineMedium" {...ink}>
            {distance}
          </Line>
        </Row>
        <Line variant="titleSmall" {...ink} numberOfLines={2} style={styles.title}>
          {title}
        </Line>
        <Line {...ink} numberOfLines={2} style={styles.detail}>
          {detail}
        </Line>
      </View>
      <TourGist tour={tour} />
      <TourWarning view={view} isSignAlarmed={tone === "alarm"} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  sign: { alignItems: "center", paddingTop: 22, paddingBottom: 6 },
  title: { width: BOX.width, lineHeight: 17 },
  detail: { width: BOX.width + SPACE.xl, fontSize: 12, lineHeight: 15 },
});
