import type { PhotoSpot } from "@gratweg/core/contract/discover";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/buttons/icon-button";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { Notice } from "@/components/status/notice";
import { DARKROOM } from "@/constants/scenery";
import { useRequireAccount } from "@/hooks/account/useRequireAccount";
import { useShowSpot } from "@/hooks/places/useShowSpot";
import { useSnackbar } from "@/hooks/useSnackbar";
import { spotOfPlace } from "@/utils/places/spot";
import { ReportDialog } from "./report-dialog";
import { TakeDownDialog } from "./take-down-dialog";

interface Props {
  spots: readonly PhotoSpot[];
  open: PhotoSpot | null;
  onChange: (spot: PhotoSpot | null) => void;
  onTakenDown?: (spot: PhotoSpot) => void;
}

export function SpotViewer({ spots, open, onChange, onTakenDown }: Props): ReactElement | null {
  const { t } = useTranslation(["discover", "places"]);
  const requireAccount = useRequireAccount();
  const showSpot = useShowSpot();
  const snackbar = useSnackbar();
  const [isAsking, setAsking] = useState(false);
  const spot = spots.find(({ id }) => id === open?.id);
  if (!spot) return null;
  const { ink } = DARKROOM;
  const Question = spot.isOwn ? TakeDownDialog : ReportDialog;

  const showOnMap = (): void => {
    onChange(null);
    showSpot(spotOfPlace(spot));
  };
  const ask = (): void => {
    // The viewer would cover the sign-in screen.
    onChange(null);
    requireAccount(t("spots.signInToReport"), () => {
      onChange(spot);
      setAsking(true);
    });
  };
  const finish = (): void => {
    setAsking(false);
    onChange(null);
    snackbar.show(t(spot.isOwn ? "takeDown.done" : "report.done"));
    if (spot.isOwn) onTakenDown?.(spot);
  };

  return (
    <PhotoViewer photos={spots} photo={spot} onChange={onChange}>
      <Row gap={0}>
        <Text variant="titleMedium" color={ink} style={styles.name}>
          {spot.name}
        </Text>
        <IconButton icon="map-outline" label={t("places:detail.showOnMap")} color={ink} onPress={showOnMap} />
        <IconButton
          icon={spot.isOwn ? "delete-outline" : "flag-outline"}
          label={t(spot.isOwn ? "takeDown.action" : "report.action")}
          color={ink}
          onPress={ask}
        />
      </Row>
      {spot.description ? <Text color={ink}>{spot.description}</Text> : null}
      {spot.isHidden && <Notice tone="caution" message={t("spots.hidden")} />}
      {isAsking && <Question id={spot.id} onDone={finish} onDismiss={() => setAsking(false)} />}
    </PhotoViewer>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
