import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_MAX_WIDTH, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { BannerRoomContext } from "./banner-room";
import { Header } from "./header";

interface Props {
  title: string;
  actions?: ReactNode;
  /** False gives the children the whole area, for a map or a list that scrolls itself. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, actions, scroll = true, footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(BannerRoomContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = SPACE.lg + (isTab ? 0 : insets.bottom);
  const ground = { backgroundColor: colors.background, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={banner.height} style={[styles.fill, ground]}>
      <Header title={title} back={!isTab} actions={actions} />
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[screenContent, !footer && { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
          <View style={[screenContent, styles.footerContent, { paddingBottom }]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    flexGrow: 1,
    gap: SPACE.lg,
    padding: SPACE.lg,
    paddingTop: SPACE.xs,
  },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: SPACE.sm, paddingTop: SPACE.md },
});

/** The screen's margins, for the `contentContainerStyle` of a list that scrolls itself. */
export const screenContent = styles.content;
