import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useStore } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { finishTour, hasRecording } from "@/atoms/guidance/tour-actions";
import { tourSessionAtom } from "@/atoms/guidance/tour-atom";
import { Button } from "@/components/buttons/button";
import { Dialog } from "@/components/dialog/dialog";
import { ToggleRow } from "@/components/form/toggle-row";
import { Notice } from "@/components/status/notice";
import { useRequireAccount } from "@/hooks/account/useRequireAccount";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { useGoBack } from "@/hooks/useGoBack";
import { useSnackbar } from "@/hooks/useSnackbar";
import { isNearlyDone } from "@/services/guidance/live-tour";
import type { TourProps } from "../tour-props";
import { RecordedFigures } from "./recorded-figures";

interface Props extends TourProps {
  onDismiss: () => void;
}

export function FinishDialog({ tour, onDismiss }: Props): ReactElement {
  const { t } = useTranslation(["guidance", "common"]);
  const store = useStore();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const snackbar = useSnackbar();
  const isOnline = useIsConnected();
  const requireAccount = useRequireAccount();
  const { head, state } = tour;
  const [isDone, setDone] = useState(isNearlyDone(tour));
  const [isDiscarding, setDiscarding] = useState(false);

  const {
    mutate: finish,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (saves: boolean) => finishTour(store, { saves, isDone, onSafe: saves ? showFeed : goBack }),
  });

  function showFeed(): void {
    navigation.navigate("Tabs", { screen: "Feed" }, { pop: true });
    snackbar.show(t(isOnline ? "finish.saved" : "finish.queued"));
  }

  function save(): void {
    // Signing in may have to wait for a signal, and the ride home is no part of the tour.
    void store.get(tourSessionAtom).pause();
    requireAccount(t("finish.signIn"), () => finish(true));
  }

  const end = { busy: isPending, onPress: () => finish(false) };
  if (isDiscarding) {
    return (
      <Dialog
        title={t("finish.discardTitle")}
        message={t("finish.discardMessage")}
        confirm={{ ...end, kind: "danger", label: t("common:discard.confirm") }}
        onDismiss={() => setDiscarding(false)}
      />
    );
  }
  const frame = { title: t("finish.title"), dismissLabel: t("finish.carryOn"), onDismiss };
  if (!hasRecording(tour))
    return <Dialog {...frame} message={t("finish.nothing")} confirm={{ ...end, label: t("finish.end") }} />;

  const saved = head.route?.saved;
  return (
    <Dialog {...frame} confirm={{ label: t("finish.save"), busy: isPending, onPress: save }}>
      <RecordedFigures state={state} compact />
      {saved && (
        <ToggleRow
          label={t(saved.dayIndex + 1 < saved.dayCount ? "finish.dayDone" : "finish.completed")}
          value={isDone}
          onChange={setDone}
          style={styles.flush}
        />
      )}
      {isError && <Notice tone="danger" message={t("common:errors.storage")} />}
      <Button
        kind="dangerText"
        icon="trash-can-outline"
        label={t("finish.discard")}
        onPress={() => setDiscarding(true)}
        style={[styles.flush, styles.discard]}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 }, discard: { alignSelf: "flex-start" } });
