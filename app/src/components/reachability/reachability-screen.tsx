import { REACH_HOURS } from "@gratweg/core/contract/reachability";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { nextMorning } from "@gratweg/core/pace/tour-days";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CarFreeSummits } from "@/components/car-free/car-free-summits";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { Stepper } from "@/components/form/stepper";
import { Card } from "@/components/layout/card";
import { Screen } from "@/components/layout/screen";
import { OriginRow } from "@/components/places/origin-row";
import { StartTimeField } from "@/components/routes/planner/start-time-field";
import { ProfilePicker } from "@/components/routes/profile-picker";
import { HomeRow } from "@/components/transit/home-row";
import { SPACE } from "@/constants/layout";
import { useOrigin } from "@/hooks/places/useOrigin";
import { useTravel } from "@/hooks/places/useTravel";
import { useDebounced } from "@/hooks/useDebounced";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { usePreferences } from "@/hooks/usePreferences";
import { ReachableSummits } from "./reachable-summits";

const FIRST_HOURS = 6;
const STEPPING_PAUSE_MS = 250;

export function ReachabilityScreen(): ReactElement {
  const { t } = useTranslation(["tours", "carFree"]);
  const format = useFormat();
  const origin = useOrigin();
  const { home } = usePreferences();
  const [profile, setProfile] = useState(useTravel().profile);
  const [hours, setHours] = useState(FIRST_HOURS);
  const [startAt, setStartAt] = useState<string>();
  const settledHours = useDebounced(hours, STEPPING_PAUSE_MS);
  const [isCarFree, setCarFree] = useState(false);
  const [leaveAt, setLeaveAt] = useState<string | undefined>(nextMorning(useNow()).toISOString());

  return (
    <Screen title={t("reach.title")}>
      <SegmentedChoice
        label={t("carFree:mode.label")}
        choices={[
          { value: false, label: t("carFree:mode.fromHere") },
          { value: true, label: t("carFree:mode.carFree") },
        ]}
        value={isCarFree}
        onChange={setCarFree}
      />
      {(!isCarFree || home) && (
        <Card rows>
          {isCarFree ? (
            <HomeRow subtitle={t("carFree:how")} />
          ) : (
            <OriginRow origin={origin} subtitle={t("reach.how")} />
          )}
          <View style={styles.choices}>
            {!isCarFree && <ProfilePicker value={profile} onChange={setProfile} />}
            <Stepper
              {...REACH_HOURS}
              label={t("reach.hours")}
              value={hours}
              step={0.5}
              format={(value) => t(isCarFree ? "carFree:upTo" : "stages.upTo", { time: format.duration(value * 60) })}
              onChange={setHours}
            />
            {isCarFree ? (
              <StartTimeField label={t("carFree:leaveAt")} value={leaveAt} onChange={setLeaveAt} />
            ) : (
              <StartTimeField value={startAt} onChange={setStartAt} />
            )}
          </View>
        </Card>
      )}
      {isCarFree && (
        <CarFreeSummits hours={settledHours} profile={isOnFoot(profile) ? profile : "hike"} leaveAt={leaveAt} />
      )}
      {!isCarFree && origin && (
        <ReachableSummits
          from={origin.waypoint}
          hours={settledHours}
          profile={profile}
          startAt={startAt}
          onUseTransit={() => setCarFree(true)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.sm, padding: SPACE.md } });
