import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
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
      <SignPanel sign={sign} />
      <TourMap tour={tour} banners={banners} />
      <TourPanel tour={tour} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
