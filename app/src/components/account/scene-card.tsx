import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { Text } from "../display/text";
import { Card } from "../layout/card";
import { RidgeScene } from "./ridge-scene";

/** On a screen shorter than this, the picture would push a form under the keyboard. */
const MIN_HEIGHT_FOR_SCENE = 700;

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

export function SceneCard({ title, message, children }: Props): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      {height >= MIN_HEIGHT_FOR_SCENE * fontScale && <RidgeScene height={128} />}
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="titleLarge">{title}</Text>
          <Text muted>{message}</Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { padding: SPACE.lg, gap: SPACE.lg },
  words: { gap: SPACE.xs },
});
