import { useAtom } from "jotai";
import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { shownSnackbarAtom } from "@/atoms/snackbar-atom";
import { Tappable } from "@/components/buttons/tappable";
import { Line } from "./line";
import { BOX, COLORS } from "./look";

const SHOWN_MS = 3000;

/** What the phone says in a snackbar fills the dial, until it is tapped or its time is up. */
export function Toast(): ReactElement | null {
  const [message, setMessage] = useAtom(shownSnackbarAtom);
  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, setMessage]);

  if (!message) return null;
  return (
    <Tappable
      aria-label={message.text}
      onPress={() => setMessage(null)}
      style={[StyleSheet.absoluteFill, styles.toast]}
    >
      <Line role="alert" variant="titleSmall" color={COLORS.onPrimaryContainer} style={styles.text}>
        {message.text}
      </Line>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toast: { alignItems: "center", backgroundColor: COLORS.primaryContainer },
  text: { width: BOX.width },
});
