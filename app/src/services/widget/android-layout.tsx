import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import { FlexWidget, TextWidget, type HexColor, type TextWidgetStyle } from "react-native-android-widget";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import type { FaceColors, FaceRow, WidgetFace } from "@/utils/widget/widget-face";

const ROW_HEIGHT = 40;
const WARNING_HEIGHT = 16;
const BADGE_WIDTH = 44;
const ACROSS = { width: "match_parent", flexDirection: "row", alignItems: "center" } as const;

function line(text: string, color: string, fontSize: number, fontWeight?: TextWidgetStyle["fontWeight"]): ReactElement {
  return (
    <TextWidget text={text} maxLines={1} truncate="END" style={{ color: color as HexColor, fontSize, fontWeight }} />
  );
}

function departure(row: FaceRow, colors: FaceColors, key: number): ReactElement {
  const badge = { width: BADGE_WIDTH, padding: 2, borderRadius: RADIUS / 2, backgroundColor: row.fill as HexColor };
  return (
    <FlexWidget key={key} style={{ ...ACROSS, paddingRight: SPACE.lg, paddingBottom: 3 }}>
      <FlexWidget style={{ ...badge, alignItems: "center" }}>{line(row.line, row.ink, 13, "bold")}</FlexWidget>
      <FlexWidget style={{ width: 0, flex: 1, paddingHorizontal: SPACE.sm }}>
        {line(row.headsign, colors.text, 14, "500")}
        {line(row.note, row.isLast ? colors.warning : colors.muted, 11, row.isLast ? "bold" : "normal")}
      </FlexWidget>
      <FlexWidget style={{ alignItems: "flex-end" }}>
        {line(row.clock, colors.accent, 16, "bold")}
        {line(row.lastingWait, colors.muted, 11)}
      </FlexWidget>
    </FlexWidget>
  );
}

/** Android shows this as a picture for half an hour or more, so clock times lead and nothing says "in" or "now". */
export function androidLayout(face: WidgetFace, colors: FaceColors, height: number): ReactElement {
  const room = height / PixelRatio.getFontScale() - TOUCH_TARGET - SPACE.md - (face.warning ? WARNING_HEIGHT : 0);
  const rows = face.rows.slice(0, Math.max(1, Math.floor(room / ROW_HEIGHT)));
  const spoken = rows.map((row) => `${row.line} ${row.headsign} ${row.clock}, ${row.lastingWait}, ${row.note}`);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.url }}
      accessibilityLabel={[face.title, face.warning, face.message, ...spoken, face.footer].filter(Boolean).join(". ")}
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingLeft: SPACE.lg,
        paddingTop: SPACE.xs,
        borderRadius: 2 * RADIUS,
        backgroundColor: colors.ground as HexColor,
      }}
    >
      <FlexWidget style={ACROSS}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          {line(face.title, colors.text, 15, "bold")}
          {line(face.footer, colors.muted, 11)}
        </FlexWidget>
        <FlexWidget
          clickAction="REFRESH"
          accessibilityLabel={face.refreshLabel}
          style={{ width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: "center", justifyContent: "center" }}
        >
          {line("↻", colors.accent, 20)}
        </FlexWidget>
      </FlexWidget>
      {face.warning && line(face.warning, colors.warning, 11, "bold")}
      {face.message && (
        <TextWidget
          text={face.message}
          style={{ color: colors.muted as HexColor, fontSize: 14, paddingRight: SPACE.lg }}
        />
      )}
      {rows.map((row, index) => departure(row, colors, index))}
    </FlexWidget>
  );
}
