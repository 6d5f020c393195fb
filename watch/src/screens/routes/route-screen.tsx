import type { Route } from "@gratweg/core/contract/saved-routes";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { nextDaysAtom, tourHeadAtom } from "@/atoms/guidance/tour-atom";
import { GradeBadge } from "@/components/display/grade-badge";
import { GuideBadge } from "@/components/guidance/start/guide-badge";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useStageWords } from "@/hooks/guidance/useStageWords";
import { useStartTour } from "@/hooks/guidance/useStartTour";
import { useSavedRoute } from "@/hooks/saved-routes/useSavedRoute";
import { useFormat } from "@/hooks/useFormat";
import { useScreens } from "../../hooks/useScreens";
import { Line } from "../../kit/line";
import { Page } from "../../kit/page";
import { Pill } from "../../kit/pill";
import { Waiting } from "../../kit/waiting";

export function RouteScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation("watch");
  const query = useSavedRoute(id);
  return (
    <Page title={t("routes.route")}>{query.data ? <RouteStart route={query.data} /> : <Waiting query={query} />}</Page>
  );
}

function RouteStart({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation("guidance", { keyPrefix: "start" });
  const format = useFormat();
  const { start, isStarting } = useStartTour(route, useScreens().closeAll);
  const isUnderWay = useAtomValue(tourHeadAtom) !== null;
  const nextDay = useAtomValue(nextDaysAtom)[route.id] ?? 0;
  const days = route.stages.map(useStageWords());
  const whole = { title: t(isUnderWay ? "switch" : "label"), subtitle: "" };
  return (
    <>
      <Line variant="titleSmall">{route.name}</Line>
      <Line
        muted
      >{`${format.distance(route.distanceM)} ↑${format.height(route.ascentM)} ↓${format.height(route.descentM)}`}</Line>
      {(days.length > 0 ? days : [whole]).map(({ title, subtitle }, day) => (
        <Pill
          key={day}
          icon={subtitle ? undefined : "navigation-variant"}
          kind={day === nextDay ? "primary" : "plain"}
          label={title}
          note={subtitle}
          busy={isStarting}
          onPress={() => start(route, day)}
        />
      ))}
      <Row wrap gap={SPACE.xs} style={styles.badges}>
        {isOnFoot(route.profile) && <GradeBadge grade={route.maxGrade} atLeast={route.ungradedM > 0} />}
        <GuideBadge route={route} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ badges: { justifyContent: "center" } });
