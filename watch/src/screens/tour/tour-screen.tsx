import { useAtom, useAtomValue } from "jotai";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { keepsAwakeAtom, tourViewAtom } from "@/atoms/guidance/tour-atom";
import { KeepAwake } from "@/components/guidance/map/awake-button";
import { Row } from "@/components/layout/row";
import { tourPageAtom } from "../../atoms/screen-atom";
import { CapButton } from "../../kit/cap-button";
import { COLORS } from "../../kit/look";
import { Swipeable } from "../../kit/swipeable";
import { ControlsPage } from "./controls-page";
import { FiguresPage } from "./figures-page";
import { SegmentPage } from "./segment-page";
import { FreshWarning } from "./tour-warning";
import { TurnPage } from "./turn-page";

const ROUTE_PAGES = [TurnPage, FiguresPage, SegmentPage, ControlsPage];
const RECORDING_PAGES = [TurnPage, FiguresPage, ControlsPage];

/** Only the page in sight is drawn, since each fix draws it again. */
export function TourScreen(): ReactElement | null {
  const { t } = useTranslation("watch");
  const { tour } = useAtomValue(tourViewAtom);
  const keepsAwake = useAtomValue(keepsAwakeAtom);
  const [turned, setTurned] = useAtom(useAtomValue(tourPageAtom));
  const turn = useCallback((step: number) => setTurned((before) => before + step), [setTurned]);
  if (!tour) return null;

  const pages = tour.course ? ROUTE_PAGES : RECORDING_PAGES;
  const Shown = pages[((turned % pages.length) + pages.length) % pages.length]!;
  return (
    <Swipeable onSwipe={turn}>
      {keepsAwake && <KeepAwake />}
      <Shown tour={tour} />
      {Shown !== TurnPage && <FreshWarning />}
      <CapButton label={t("tour.nextPage")} onPress={() => turn(1)}>
        <Row gap={5} style={styles.dots}>
          {pages.map((page, index) => (
            <View key={index} style={[styles.dot, page === Shown && styles.shown]} />
          ))}
        </Row>
      </CapButton>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  dots: { marginTop: 20 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: COLORS.outline },
  shown: { width: 14, backgroundColor: COLORS.onSurface },
});
