import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_MAX_WIDTH, SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useGoBack } from "@/hooks/useGoBack";
import { IconButton } from "../buttons/icon-button";
import { FontScaleLimit, Text } from "../display/text";

interface Props {
  title: string;
  back?: boolean;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function Header({ title, back = true, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: top }]}>
      {back && <IconButton icon="arrow-left" label={t("back")} onPress={goBack} />}
      <FontScaleLimit value={FONT_SCALE.tight}>
        <Text
          role="heading"
          variant={back ? "titleLarge" : "headlineSmall"}
          numberOfLines={1}
          style={[styles.title, !back && styles.alone]}
        >
          {title}
        </Text>
        {actions}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    minHeight: 52,
    paddingHorizontal: SPACE.xs,
  },
  title: { flex: 1, marginHorizontal: SPACE.xs },
  alone: { marginLeft: SPACE.md },
});
