import { useMutation } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue, useStore } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { finishTour, hasRecording } from "@/atoms/guidance/tour-actions";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
import type { TourProps } from "@/components/guidance/tour-props";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { useFormat } from "@/hooks/useFormat";
import { useSnackbar } from "@/hooks/useSnackbar";
import { coveredM } from "@/services/guidance/covered-distance";
import { isNearlyDone } from "@/services/guidance/live-tour";
import { Line } from "../../kit/line";
import { Page } from "../../kit/page";
import { Pill } from "../../kit/pill";
import { Question } from "../../kit/question";

export function FinishScreen(): ReactElement {
  const { t } = useTranslation("guidance");
  const { tour } = useAtomValue(tourViewAtom);
  return <Page title={t("controls.finish")}>{tour && <FinishChoice tour={tour} />}</Page>;
}

function FinishChoice({ tour }: TourProps): ReactElement {
  const { t } = useTranslation(["guidance", "common"]);
  const store = useStore();
  const format = useFormat();
  const snackbar = useSnackbar();
  const isOnline = useIsConnected();
  const [isDiscarding, setDiscarding] = useState(false);
  const { mutate: finish, isPending } = useMutation({
    mutationFn: (saves: boolean) => finishTour(store, { saves, isDone: isNearlyDone(tour) }),
    onSuccess: (_, saves) => saves && snackbar.show(t(isOnline ? "finish.saved" : "finish.queued")),
    onError: () => snackbar.show(t("common:errors.storage")),
  });

  if (isDiscarding) {
    return (
      <Question
        title={t("finish.discardTitle")}
        message={t("finish.discardMessage")}
        kind="danger"
        onYes={() => finish(false)}
        onNo={() => setDiscarding(false)}
      />
    );
  }
  if (!hasRecording(tour)) {
    return (
      <>
        <Line>{t("finish.nothing")}</Line>
        <Pill kind="primary" label={t("finish.end")} busy={isPending} onPress={() => finish(false)} />
      </>
    );
  }
  const { state } = tour;
  return (
    <>
      <Line variant="titleSmall">{`${format.distance(coveredM(state))} · ${format.duration(state.runningMs / millisecondsInMinute)}`}</Line>
      <Pill icon="check" kind="primary" label={t("finish.save")} busy={isPending} onPress={() => finish(true)} />
      <Pill icon="trash-can-outline" label={t("common:discard.confirm")} onPress={() => setDiscarding(true)} />
    </>
  );
}
