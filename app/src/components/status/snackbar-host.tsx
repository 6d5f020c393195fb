import { useAtom } from "jotai";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { shownSnackbarAtom } from "@/atoms/snackbar-atom";
import { CONTENT_MAX_WIDTH, TOUCH_TARGET } from "@/constants/layout";
import { useKeyboardInset } from "@/hooks/useKeyboardInset";

const SHOWN_MS = { plain: 5000, withAction: 9000 };
/** Clear of the tab bar and of a screen's main action. */
const LIFT = 68;

export function SnackbarHost(): ReactElement | null {
  const [message, setMessage] = useAtom(shownSnackbarAtom);
  const keyboardHeight = useKeyboardInset();

  // Paper's own timer would not start again when one message replaces another.
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), message.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [message, setMessage]);

  if (!message) return null;
  return (
    <Snackbar
      visible
      duration={Infinity}
      action={message.action && { ...message.action, contentStyle: styles.action }}
      onDismiss={() => setMessage((current) => (current === message ? null : current))}
      wrapperStyle={[styles.wrapper, { bottom: keyboardHeight + LIFT }]}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: "center", maxWidth: CONTENT_MAX_WIDTH },
  action: { minHeight: TOUCH_TARGET },
});
