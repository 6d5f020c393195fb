import { HStack, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { FaceRow, WidgetFace } from "@/utils/widget/widget-face";

/**
 * Babel turns this function into text, which runs in the widget's own process. There it knows only `@expo/ui`: nothing
 * else of this file, and no helper of Babel's, such as for a spread. The gallery's placeholder has no props.
 */
export function iosLayout(face: Partial<WidgetFace>, environment: WidgetEnvironment): ReactElement {
  "widget";
  const colors = environment.colorScheme === "dark" ? face.dark : face.light;
  if (!colors || !face.rows || !face.url)
    return <Text modifiers={[containerBackground("clear", "widget")]}>Gratweg</Text>;

  const isSmall = environment.widgetFamily === "systemSmall";
  // A tinted home screen paints everything in one colour, in which a filled badge would hide its number.
  const isTinted = (environment.widgetRenderingMode ?? "fullColor") !== "fullColor";
  const rows = face.rows.slice(0, isSmall ? 1 : environment.widgetFamily === "systemMedium" ? 2 : undefined);
  const look = (color: string, size: number, isBold: boolean): ReturnType<typeof font>[] => [
    font({ size, weight: isBold ? "bold" : "regular" }),
    foregroundStyle(color),
    lineLimit(1),
  ];

  const badge = (row: FaceRow): ReactElement => {
    const plate = [frame({ width: 40, height: 20 }), background(isTinted ? "clear" : row.fill), cornerRadius(4)];
    return <Text modifiers={look(isTinted ? colors.text : row.ink, 12, true).concat(plate)}>{row.line}</Text>;
  };
  const wait = (row: FaceRow): ReactElement => {
    const modifiers = look(colors.accent, 15, true).concat([multilineTextAlignment(isSmall ? "leading" : "trailing")]);
    if (row.countsTo === 0) return <Text modifiers={modifiers}>{row.wait}</Text>;
    return <Text date={new Date(row.countsTo)} dateStyle="relative" modifiers={modifiers} />;
  };
  const departure = (row: FaceRow, index: number): ReactElement => {
    const headsign = <Text modifiers={look(colors.text, 14, false)}>{row.headsign}</Text>;
    const clock = <Text modifiers={look(colors.text, 12, false)}>{row.clock}</Text>;
    const note = <Text modifiers={look(row.isLast ? colors.warning : colors.muted, 11, row.isLast)}>{row.note}</Text>;
    return isSmall ? (
      <VStack key={index} alignment="leading" spacing={1}>
        <HStack spacing={6}>
          {badge(row)}
          {headsign}
        </HStack>
        {wait(row)}
        {clock}
        {note}
      </VStack>
    ) : (
      <HStack key={index} spacing={8}>
        {badge(row)}
        <VStack alignment="leading" spacing={0}>
          {headsign}
          {note}
        </VStack>
        <Spacer />
        <VStack alignment="trailing" spacing={0} modifiers={[frame({ width: 116, alignment: "trailing" })]}>
          {wait(row)}
          {clock}
        </VStack>
      </HStack>
    );
  };

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[containerBackground(colors.ground, "widget"), widgetURL(face.url)]}
    >
      <HStack>
        <Text modifiers={look(colors.text, 15, true)}>{face.title}</Text>
        <Spacer minLength={0} />
      </HStack>
      {face.warning ? <Text modifiers={look(colors.warning, 11, true)}>{face.warning}</Text> : null}
      {face.message ? (
        <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.muted)]}>{face.message}</Text>
      ) : null}
      {rows.map(departure)}
      <Spacer minLength={0} />
      <Text modifiers={look(colors.muted, 11, false)}>{face.footer}</Text>
    </VStack>
  );
}
