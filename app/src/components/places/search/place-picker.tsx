import type { PlaceType } from "@gratweg/core/contract/places";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/icon-button";
import { SearchBox } from "@/components/form/search-box";
import { useModalInsets } from "@/components/layout/banner-room";
import { Row } from "@/components/layout/row";
import { screenContent } from "@/components/layout/screen";
import { WindowModal } from "@/components/layout/window-modal";
import { CONTENT_MAX_WIDTH, SPACE } from "@/constants/layout";
import { usePlaceSearch } from "@/hooks/places/usePlaceSearch";
import { useTheme } from "@/hooks/useTheme";
import type { Spot } from "@/utils/places/spot";
import { SearchResults } from "./search-results";
import { SearchSuggestions } from "./search-suggestions";

interface Props {
  /** What is being chosen. It is also the field's placeholder. */
  label: string;
  /** Finds only places of this type. */
  type?: PlaceType;
  offersPosition?: boolean;
  onPick: (spot: Spot) => void;
  /** Offers to leave the search for a tap on the map. */
  onUseMap?: () => void;
  /** Also called after a pick. */
  onClose: () => void;
}

/** The search, over the whole screen. Render it while it is open. */
export function PlacePicker({ label, type, offersPosition = false, onPick, onUseMap, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useModalInsets();
  const [text, setText] = useState("");
  const search = usePlaceSearch(text, type, (spot) => {
    onClose();
    onPick(spot);
  });

  function leaveForMap(): void {
    onClose();
    onUseMap?.();
  }

  const ground = { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <WindowModal transparent aria-label={label} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, ground]}>
        <Row gap={SPACE.xs} style={styles.head}>
          <IconButton icon="arrow-left" label={t("back")} onPress={onClose} />
          <View style={styles.fill}>
            <SearchBox autoFocus label={label} value={text} onChangeText={setText} onSubmitEditing={search.pickBest} />
          </View>
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[screenContent, { paddingBottom: SPACE.lg + bottom }]}
        >
          {text.trim() ? (
            <SearchResults text={text.trim()} search={search} />
          ) : (
            <SearchSuggestions search={search} offersPosition={offersPosition} onUseMap={onUseMap && leaveForMap} />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: {
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.lg,
  },
});
