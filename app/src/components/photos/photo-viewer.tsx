import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { IconButton } from "@/components/buttons/icon-button";
import { Text } from "@/components/display/text";
import { useModalInsets } from "@/components/layout/banner-room";
import { Row } from "@/components/layout/row";
import { WindowModal } from "@/components/layout/window-modal";
import { SPACE } from "@/constants/layout";
import { DARKROOM } from "@/constants/scenery";
import { PhotoImage, type ShownPhoto } from "./photo-image";
import { Zoomable } from "./zoomable";

interface Props<Photo> {
  photos: readonly Photo[];
  /** One of `photos`. */
  photo: Photo;
  /** Null closes the viewer. */
  onChange: (photo: Photo | null) => void;
  /** Beneath the photo, in `DARKROOM.ink`: a caption, actions and their dialogs. */
  children?: ReactNode;
}

export function PhotoViewer<Photo extends ShownPhoto>({
  photos,
  photo,
  onChange,
  children,
}: Props<Photo>): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  const { top, right, bottom, left } = useModalInsets();
  const index = photos.indexOf(photo);
  const step = (by: number): void => onChange(photos[index + by] ?? photo);
  const { ink } = DARKROOM;

  return (
    <WindowModal aria-label={photo.name} onRequestClose={() => onChange(null)}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        style={[styles.room, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}
      >
        <Row spread style={styles.bar}>
          <IconButton icon="close" label={t("common:close")} color={ink} onPress={() => onChange(null)} />
          {photos.length > 1 && (
            <Row gap={0}>
              <IconButton
                icon="chevron-left"
                label={t("previous")}
                color={ink}
                disabled={index === 0}
                onPress={() => step(-1)}
              />
              <Text color={ink}>{t("position", { number: index + 1, total: photos.length })}</Text>
              <IconButton
                icon="chevron-right"
                label={t("next")}
                color={ink}
                disabled={index === photos.length - 1}
                onPress={() => step(1)}
              />
            </Row>
          )}
        </Row>
        <Zoomable key={photo.photoId} onSwipe={step}>
          <PhotoImage photo={photo} size="full" style={StyleSheet.absoluteFill} />
        </Zoomable>
        <View style={styles.caption}>{children}</View>
      </GestureHandlerRootView>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: DARKROOM.ground },
  bar: { padding: SPACE.xs },
  caption: { padding: SPACE.lg, paddingRight: SPACE.xs },
});
