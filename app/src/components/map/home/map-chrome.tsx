import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FontScaleLimit } from "@/components/display/text";
import { renderEach } from "@/components/layout/render-each";
import { SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import type { Padding } from "@/utils/map/map-types";
import { MAP_CARDS } from "../wiring/map-cards";
import { MAP_CONTROLS } from "../wiring/map-controls";
import { MAP_TOP } from "../wiring/map-top";
import { LocateButton } from "./locate-button";

const MAX_WIDTH = 440;
/** The map's credits must stay in sight. */
const CREDITS_HEIGHT = 44;

const top = renderEach(MAP_TOP, {});
const controls = renderEach(MAP_CONTROLS, {});
const cards = renderEach(MAP_CARDS, {});

interface Props {
  covered: Padding;
}

/** Lays out what floats over the part of the map that can be seen. */
export function MapChrome({ covered }: Props): ReactElement {
  return (
    <View style={[styles.stack, styles.chrome, covered]}>
      <View style={[styles.stack, styles.head]}>
        <View style={[styles.stack, styles.top]}>
          <FontScaleLimit value={FONT_SCALE.tight}>{top}</FontScaleLimit>
        </View>
        <View style={[styles.stack, styles.controls]}>{controls}</View>
      </View>
      <View style={[styles.stack, styles.foot]}>
        <View style={[styles.stack, styles.cards]}>
          <FontScaleLimit value={FONT_SCALE.tight}>{cards}</FontScaleLimit>
        </View>
        <View style={styles.locate}>
          <LocateButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm, pointerEvents: "box-none" },
  chrome: { position: "absolute", margin: SPACE.sm },
  head: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
  top: { flex: 1, maxWidth: MAX_WIDTH },
  controls: { gap: SPACE.xs, alignItems: "flex-end" },
  foot: { position: "absolute", right: 0, bottom: 0, left: 0 },
  cards: { width: "100%", maxWidth: MAX_WIDTH, alignSelf: "center" },
  locate: { minHeight: CREDITS_HEIGHT, alignSelf: "flex-end" },
});
