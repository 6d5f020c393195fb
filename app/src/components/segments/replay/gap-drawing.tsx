import type { Race } from "@gratweg/core/segments/race";
import { extent, range } from "d3-array";
import { memo, type ReactElement } from "react";
import { Line, Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { pathThrough } from "@/utils/charts/plot-scales";
import type { ProfileShape } from "@/utils/routes/profile-shape";

export const LEAD_HEIGHT = 40;
const GUTTER = 6;
const COLUMNS = 120;
/** A dead heat must look like one. */
const MIN_SPAN_S = 30;

interface Props {
  race: Race;
  shape: ProfileShape;
}

// Memoised, since playing renders its parent at every frame.
export const GapDrawing = memo(function GapDrawing({ race, shape }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const leadsS = range(COLUMNS + 1).map((column) => race.leadAt((race.lengthM * column) / COLUMNS));
  const [leastS = 0, mostS = 0] = extent(leadsS);
  const perSecond = (LEAD_HEIGHT - GUTTER) / Math.max(MIN_SPAN_S, mostS - leastS);
  const y = (leadS: number): number => shape.height + GUTTER + (mostS - leadS) * perSecond;
  const area = (side: (a: number, b: number) => number): string =>
    `${pathThrough(leadsS.map((leadS, column) => [(shape.width * column) / COLUMNS, y(side(0, leadS))]))}V${y(0)}Z`;

  return (
    <>
      <Path d={shape.area} fill={colors.surfaceVariant} />
      <Path d={shape.line} fill="none" stroke={colors.outline} strokeWidth={1.5} strokeLinejoin="round" />
      <Path d={area(Math.max)} fill={tones.good.text} fillOpacity={0.55} />
      <Path d={area(Math.min)} fill={tones.danger.text} fillOpacity={0.55} />
      <Line x1={0} x2={shape.width} y1={y(0)} y2={y(0)} stroke={colors.outline} />
    </>
  );
});
