import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { renderSVG } from "uqr";

const SIDE = 116;

export const QrCode = memo(function QrCode({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View role="img" aria-label={label} style={styles.code}>
      <SvgXml xml={renderSVG(text, { border: 3 })} width={SIDE} height={SIDE} />
    </View>
  );
});

const styles = StyleSheet.create({ code: { alignSelf: "center" } });
