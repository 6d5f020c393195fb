import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/display/icon";
import type { Sign } from "@/hooks/guidance/useSign";
import { JunctionSketch } from "./junction-sketch";

const ICON_SHARE = 0.75;

const ICONS: Record<Exclude<Sign["symbol"]["kind"], "turn">, IconName> = {
  turnAround: "arrow-u-down-left-bold",
  board: "gondola",
  alight: "exit-run",
  finish: "flag-checkered",
  noLocation: "crosshairs-off",
  paused: "pause-circle-outline",
  searching: "crosshairs-question",
  noSignal: "satellite-variant",
  recording: "record-circle-outline",
  away: "map-marker-alert",
  wrongWay: "minus-circle",
};

interface Props {
  symbol: Sign["symbol"];
  size: number;
  color: string;
}

export function SignSymbol({ symbol, size, color }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {symbol.kind === "turn" ? (
        <JunctionSketch angleDeg={symbol.angleDeg} branchesDeg={symbol.branchesDeg} size={size} color={color} />
      ) : (
        <Icon name={ICONS[symbol.kind]} size={size * ICON_SHARE} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });
