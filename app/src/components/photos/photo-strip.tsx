import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { PhotoImage, type ShownPhoto } from "./photo-image";

const SIDE = 112;

interface Props<Photo> {
  photos: readonly Photo[];
  onOpen: (photo: Photo) => void;
  onAdd?: () => void;
}

export function PhotoStrip<Photo extends ShownPhoto>({ photos, onOpen, onAdd }: Props<Photo>): ReactElement {
  const { t } = useTranslation("photos");
  const { colors } = useTheme();
  return (
    <FlatList
      horizontal
      data={photos}
      keyExtractor={({ photoId }) => photoId}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
      renderItem={({ item }) => (
        <Tappable aria-label={t("open", { name: item.name })} onPress={() => onOpen(item)}>
          <PhotoImage photo={item} size="thumb" style={[styles.tile, { backgroundColor: colors.surfaceVariant }]} />
        </Tappable>
      )}
      ListFooterComponent={
        onAdd && (
          <Tappable onPress={onAdd} style={[styles.tile, styles.add, { borderColor: colors.outline }]}>
            <Icon name="camera-plus-outline" color={colors.primary} />
            <Text variant="labelMedium" color={colors.primary}>
              {t("add")}
            </Text>
          </Tappable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACE.sm },
  tile: { minWidth: SIDE, height: SIDE, borderRadius: RADIUS },
  add: { alignItems: "center", gap: SPACE.xs, padding: SPACE.sm, borderWidth: 1, borderStyle: "dashed" },
});
