import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { signInRequestAtom } from "@/atoms/account/session-atom";
import { RADIUS, SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { Button, type Props as ButtonProps } from "../buttons/button";
import { FontScaleLimit, Text } from "../display/text";
import { useModalInsets } from "../layout/banner-room";
import { Row } from "../layout/row";
import { WindowModal } from "../layout/window-modal";

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  onDismiss: () => void;
  /** "Cancel" beside a `confirm`, and "Close" without one. */
  dismissLabel?: string;
  confirm?: ButtonProps;
  children?: ReactNode;
}

export function Dialog({
  visible = true,
  title,
  message,
  onDismiss,
  dismissLabel,
  confirm,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useModalInsets();
  // A dialog lies over every screen, and would hide the one for signing in.
  const isSigningIn = useAtomValue(signInRequestAtom) !== null;
  if (!visible || isSigningIn) return null;
  // A stray tap beside a form must not throw away what was typed.
  const closesOnTap = !(confirm && children);
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    marginTop: top + SPACE.lg,
    marginBottom: bottom + SPACE.lg,
  };

  return (
    <WindowModal transparent aria-label={title} onRequestClose={onDismiss}>
      <GestureHandlerRootView>
        <View
          onStartShouldSetResponder={() => closesOnTap}
          onResponderRelease={onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.centre}>
          <View style={[styles.dialog, look]}>
            {/* Whatever opened it may stand in a bar that limits its text. */}
            <FontScaleLimit value={FONT_SCALE.most}>
              <Text role="heading" variant="titleLarge" style={styles.title}>
                {title}
              </Text>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {message ? <Text muted>{message}</Text> : null}
                {children}
              </ScrollView>
              <Row wrap style={styles.actions}>
                <Button kind="text" label={dismissLabel ?? t(confirm ? "cancel" : "close")} onPress={onDismiss} />
                {confirm && <Button {...confirm} />}
              </Row>
            </FontScaleLimit>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </WindowModal>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    pointerEvents: "box-none",
  },
  dialog: { flexShrink: 1, width: "100%", maxWidth: 440, borderWidth: 1, borderRadius: RADIUS },
  title: { padding: PADDING, paddingBottom: SPACE.sm },
  content: { gap: SPACE.lg, paddingHorizontal: PADDING, paddingVertical: SPACE.xs },
  actions: { justifyContent: "flex-end", paddingHorizontal: PADDING, paddingVertical: SPACE.lg },
});
