import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
import { FontScaleLimit } from "@/components/display/text";
import { FONT_SCALE } from "@/constants/typography";
import { useSign } from "@/hooks/guidance/useSign";
import { TourMap } from "./map/tour-map";
import { TourPanel } from "./panel/tour-panel";
import { SignPanel } from "./sign/sign-panel";
import { RecordSetup } from "./start/record-setup";

/** With no tour under way, it offers to record one. */
export function NavigationScreen(): ReactElement {
  const view = useAtomValue(tourViewAtom);
  const sign = useSign(view);
  const { tour, banners } = view;
  if (!tour) return <RecordSetup />;
  return (
    <View style={styles.fill}>
      {/* The text is large already, and any larger it would leave no map. */}
      <FontScaleLimit value={FONT_SCALE.tight}>
        <SignPanel sign={sign} />
        <TourMap tour={tour} banners={banners} />
        <TourPanel tour={tour} />
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
