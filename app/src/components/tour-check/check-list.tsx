import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Finding } from "@gratweg/core/tour-check/finding";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useRouteIdFor } from "@/hooks/routes/useRouteIdFor";
import { useOpenJourney } from "@/hooks/transit/useOpenJourney";
import type { CheckProps } from "./check-props";
import { CheckRow } from "./check-row";
import { LevelMark } from "./level-mark";
import { OwnWayHomeSwitch } from "./own-way-home-switch";

/** Rows would change places as each answer comes, so they wait for all. On a weak signal, what is known matters more. */
const WAIT_FOR_ALL_MS = 3000;

interface Props extends CheckProps {
  plan: RoutePlan;
}

export function CheckList({ plan, check: { findings, days, isPending }, wordsOf, turnBacks }: Props): ReactElement {
  const { t } = useTranslation("check");
  const navigation = useNavigation();
  const routeIdFor = useRouteIdFor();
  const openJourney = useOpenJourney();
  const [isWaiting, setWaiting] = useState(isPending);
  if (isWaiting && !isPending) setWaiting(false);

  useEffect(() => {
    const patience = setTimeout(() => setWaiting(false), WAIT_FOR_ALL_MS);
    return () => clearTimeout(patience);
  }, []);

  function actionFor(finding: Finding): (() => void) | undefined {
    if (finding.topic === "journey") return () => openJourney(plan, finding.direction);
    return finding.topic === "wayHome" ? () => openJourney(plan, "back") : undefined;
  }

  return (
    <>
      <Card rows>
        <CheckRow
          icon="calendar-star"
          line={{ title: t("bestDay.find") }}
          onPress={() => navigation.navigate("BestDay", { routeId: routeIdFor(plan) })}
        />
        {!isWaiting && turnBacks.map((line, index) => <CheckRow key={index} icon="timer-sand" line={line} />)}
      </Card>
      {isWaiting ? (
        <SkeletonRows count={findings.length} />
      ) : (
        <Card rows>
          {findings.map((finding, index) => (
            <CheckRow
              key={index}
              icon={<LevelMark level={finding.level} />}
              line={wordsOf(finding, days)}
              onPress={actionFor(finding)}
            />
          ))}
        </Card>
      )}
      <OwnWayHomeSwitch plan={plan} />
      <Text variant="bodySmall" muted>
        {t("limits")}
      </Text>
    </>
  );
}
