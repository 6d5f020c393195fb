import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FloatingCard } from "@/components/map/floating-card";
import { SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useFontScale } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";
import { PlannerContent } from "./planner-content";
import { RaiseSheetContext } from "./raise-sheet";
import { HANDLE_HEIGHT, SheetHandle } from "./sheet-handle";

const USUAL_HEAD_HEIGHT = 160;
/** On a lower screen the sheet opens without the overview, to leave room for the map. */
const OVERVIEW_FROM_HEIGHT = 680;
/** It then still shows the overview's top, the tour check's gist: no warning may wait for a pull. */
const GIST_HEIGHT = 58;

interface Props {
  screenHeight: number;
  maxRestingHeight: number;
  onRest: (height: number | null) => void;
}

/** Rests under the figures, under the elevation profile and the actions, or at full height. */
export function PlannerSheet({ screenHeight, maxRestingHeight, onRest }: Props): ReactElement {
  const fullHeight = screenHeight - useSafeAreaInsets().top - SPACE.sm;
  const [headHeight, setHeadHeight] = useState(USUAL_HEAD_HEIGHT);
  const [overviewHeight, setOverviewHeight] = useState(0);
  const [openingStop] = useState(screenHeight < OVERVIEW_FROM_HEIGHT ? 0 : 1);
  const [stop, setStop] = useState(openingStop);

  const sheet = useRef<BottomSheet>(null);
  const raise = useCallback(
    (isRaised: boolean) => (isRaised ? sheet.current?.expand() : sheet.current?.snapToIndex(openingStop)),
    [openingStop],
  );

  const fontScale = Math.min(useFontScale(), FONT_SCALE.tight);
  const gistHeight = openingStop === 0 ? GIST_HEIGHT * fontScale : 0;
  const stops = useMemo(() => {
    const head = HANDLE_HEIGHT + headHeight;
    const low = Math.min(head + Math.min(overviewHeight, gistHeight), fullHeight - 2);
    // Stops must differ, even while there is no overview to show.
    return [low, Math.max(low + 1, Math.min(head + overviewHeight, maxRestingHeight)), fullHeight];
  }, [headHeight, overviewHeight, gistHeight, maxRestingHeight, fullHeight]);

  const height = stops[stop] ?? null;
  useEffect(() => {
    onRest(height);
    return () => onRest(null);
  }, [height, onRest]);

  return (
    <BottomSheet
      ref={sheet}
      index={openingStop}
      snapPoints={stops}
      enableDynamicSizing={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      onChange={setStop}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <RaiseSheetContext value={raise}>
          <PlannerContent onHeadHeight={setHeadHeight} onOverviewHeight={setOverviewHeight} />
        </RaiseSheetContext>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackground(): ReactElement {
  const { colors } = useTheme();
  return <FloatingCard style={[StyleSheet.absoluteFill, styles.background, { borderColor: colors.outlineVariant }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopWidth: 1, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
