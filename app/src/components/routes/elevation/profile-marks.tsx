import { clamp } from "@gratweg/core/math/interpolate";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import type { ProfileShape } from "@/utils/routes/profile-shape";
import type { ProfileMark } from "./profile-parts";

const SIZE = 20;

interface Props {
  shape: ProfileShape;
  marks: readonly ProfileMark[];
}

export function ProfileMarks({ shape, marks }: Props): ReactElement[] {
  const placed: (ProfileMark & { left: number })[] = [];
  for (const mark of marks) {
    const left = clamp(shape.x(mark.atM) - SIZE / 2, 0, shape.width - SIZE);
    if (placed.every((other) => Math.abs(other.left - left) >= SIZE)) placed.push({ ...mark, left });
  }
  return placed.map(({ atM, symbol, colors: { fill, text }, left }) => (
    <View
      key={left}
      aria-hidden
      style={[
        styles.mark,
        {
          left,
          top: clamp(shape.yAt(atM) - SIZE / 2, 0, shape.height - SIZE),
          backgroundColor: fill,
          borderColor: text,
        },
      ]}
    >
      {typeof symbol === "number" ? (
        <Text variant="labelSmall" color={text} allowFontScaling={false}>
          {symbol}
        </Text>
      ) : (
        <Icon name={symbol} size={13} color={text} />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZE / 2,
    borderWidth: 1,
    pointerEvents: "none",
  },
});
