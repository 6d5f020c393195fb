import { useAtom } from "jotai";
import { use, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shownLayersAtom } from "@/atoms/map-layers-atom";
import { IconButton } from "@/components/buttons/icon-button";
import { MapButton } from "@/components/buttons/map-button";
import { SeasonChoice } from "@/components/conditions/winter/season-choice";
import { FontScaleLimit, Text } from "@/components/display/text";
import { ToggleRow } from "@/components/form/toggle-row";
import { BannerRoomContext } from "@/components/layout/banner-room";
import { Row } from "@/components/layout/row";
import { WindowModal } from "@/components/layout/window-modal";
import { FloatingCard } from "@/components/map/floating-card";
import { MAP_LAYERS } from "@/components/map/wiring/map-layers";
import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";

const PAST_CONTROLS = TOUCH_TARGET + 2 * SPACE.sm;

/** It opens beside its button and dims nothing, so that each switch shows its effect at once. */
export function LayerMenu(): ReactElement {
  const { t } = useTranslation(["places", "common"]);
  const { top, right, bottom } = useSafeAreaInsets();
  const banner = use(BannerRoomContext);
  const [shown, setShown] = useAtom(shownLayersAtom);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const count = MAP_LAYERS.filter(({ id }) => shown.includes(id)).length;
  const margins = {
    marginTop: banner.height + top + PAST_CONTROLS,
    marginRight: right + PAST_CONTROLS,
    marginBottom: bottom + SPACE.sm,
  };

  return (
    <>
      <MapButton icon="layers-outline" label={t("layers.title")} count={count} onPress={() => setOpen(true)} />
      {isOpen && (
        <WindowModal transparent aria-label={t("layers.title")} onRequestClose={close}>
          <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
          <FloatingCard style={[styles.menu, margins]}>
            <Row spread style={styles.head}>
              <Text role="heading" variant="titleMedium">
                {t("layers.title")}
              </Text>
              <IconButton icon="close" label={t("common:close")} onPress={close} />
            </Row>
            <ScrollView contentContainerStyle={styles.switches}>
              <FontScaleLimit value={FONT_SCALE.tight}>
                <SeasonChoice />
                {MAP_LAYERS.map(({ id, icon, label }) => (
                  <ToggleRow
                    key={id}
                    icon={icon}
                    label={label()}
                    value={shown.includes(id)}
                    onChange={(isOn) => setShown(isOn ? [...shown, id] : shown.filter((other) => other !== id))}
                  />
                ))}
              </FontScaleLimit>
            </ScrollView>
          </FloatingCard>
        </WindowModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { flexShrink: 1, alignSelf: "flex-end", width: 248 },
  head: { paddingLeft: SPACE.lg },
  switches: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
