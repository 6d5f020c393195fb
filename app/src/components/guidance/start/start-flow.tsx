import type { RoutePlan } from "@gratweg/core/contract/planning";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { tourHeadAtom } from "@/atoms/guidance/tour-atom";
import { Dialog } from "@/components/dialog/dialog";
import { useStartTour, type StartableRoute } from "@/hooks/guidance/useStartTour";
import { DayDialog } from "./day-dialog";

interface Props {
  plan: RoutePlan;
  /** The button. */
  children: (start: (route: StartableRoute) => void, isStarting: boolean) => ReactElement;
}

/** Starts at once, unless there is something to ask: which day, or whether to leave the route of a tour under way. */
export function StartFlow({ plan, children }: Props): ReactElement {
  const { t } = useTranslation("guidance");
  const navigation = useNavigation();
  const head = useAtomValue(tourHeadAtom);
  const { start, isStarting } = useStartTour(plan, () => navigation.navigate("Navigation"));
  const [asked, setAsked] = useState<{ question: "switch" | "day"; route: StartableRoute } | null>(null);
  const dismiss = (): void => setAsked(null);

  function startDay(route: StartableRoute, dayIndex: number): void {
    dismiss();
    start(route, dayIndex);
  }

  function chooseDay(route: StartableRoute): void {
    if (route.stages.length > 0) setAsked({ question: "day", route });
    else startDay(route, 0);
  }

  function begin(route: StartableRoute): void {
    const followed = head?.route?.saved;
    if (followed && followed.contentVersion === route.contentVersion) navigation.navigate("Navigation");
    else if (head) setAsked({ question: "switch", route });
    else chooseDay(route);
  }

  return (
    <>
      {children(begin, isStarting)}
      {asked?.question === "switch" && (
        <Dialog
          title={t("start.switchTitle")}
          message={t("start.switchMessage")}
          confirm={{ label: t("start.switch"), onPress: () => chooseDay(asked.route) }}
          onDismiss={dismiss}
        />
      )}
      {asked?.question === "day" && (
        <DayDialog route={asked.route} onPick={(dayIndex) => startDay(asked.route, dayIndex)} onDismiss={dismiss} />
      )}
    </>
  );
}
