import type { Point } from "@gratweg/core/geo/point";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { SPACE } from "@/constants/layout";
import { dotted } from "@/utils/tour-check/finding-line";
import { useGlance, type NearestStop } from "../../hooks/useGlance";
import { useGlanceWords } from "../../hooks/useGlanceWords";
import { useScreens } from "../../hooks/useScreens";
import { Line } from "../../kit/line";
import { COLORS, TONES } from "../../kit/look";

const FIXED = { allowFontScaling: false, numberOfLines: 1 };

/** The next departure from the nearest stop, and the last one in that direction. */
export function FaceDeparture({ position }: { position: Point | null }): ReactElement {
  const { t } = useTranslation("watch");
  const { open } = useScreens();
  const { data } = useGlance(position);
  return (
    <Tappable onPress={() => open({ name: "transit" })} style={styles.plate}>
      {data ? <NextAndLast {...data} /> : <Line muted>{t(position ? "menu.transit" : "face.locate")}</Line>}
    </Tappable>
  );
}

function NextAndLast(glance: NearestStop): ReactElement {
  const { t } = useTranslation("transit");
  const words = useGlanceWords();
  const {
    stop,
    kind,
    rows: [row],
  } = glance;
  const [doubt] = kind === "published" ? words.doubts(glance) : [t(`kind.${kind}`)];
  if (!row)
    return (
      <Line variant="labelMedium" allowFontScaling={false}>
        {dotted(stop.name, words.state(glance) ?? undefined)}
      </Line>
    );
  return (
    <>
      <Line variant="labelSmall" muted {...FIXED}>
        {stop.name}
      </Line>
      <Line variant="labelSmall" {...FIXED}>{`${row.next.line} → ${row.next.headsign}`}</Line>
      <Line variant="titleSmall" {...FIXED} numberOfLines={2} style={styles.times}>
        {dotted(words.next(row), words.note(row))}
      </Line>
      <Line variant="labelSmall" color={TONES.caution.text} {...FIXED}>
        {doubt}
      </Line>
    </>
  );
}

const styles = StyleSheet.create({
  plate: {
    width: 172,
    minHeight: 58,
    marginTop: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: SPACE.xl,
    backgroundColor: COLORS.surface,
  },
  times: { fontSize: 13.5, lineHeight: 18 },
});
