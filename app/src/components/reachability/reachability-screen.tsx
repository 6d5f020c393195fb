import { REACH_HOURS } from "@gratweg/core/contract/reachability";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Stepper } from "@/components/form/stepper";
import { Card } from "@/components/layout/card";
import { Screen } from "@/components/layout/screen";
import { OriginRow } from "@/components/places/origin-row";
import { StartTimeField } from "@/components/routes/planner/start-time-field";
import { ProfilePicker } from "@/components/routes/profile-picker";
import { SPACE } from "@/constants/layout";
import { useOrigin } from "@/hooks/places/useOrigin";
import { useTravel } from "@/hooks/places/useTravel";
import { useDebounced } from "@/hooks/useDebounced";
import { useFormat } from "@/hooks/useFormat";
import { ReachableSummits } from "./reachable-summits";

const FIRST_HOURS = 6;
const STEPPING_PAUSE_MS = 250;

export function ReachabilityScreen(): ReactElement {
  const { t } = useTranslation("tours");
  const format = useFormat();
  const origin = useOrigin();
  const [profile, setProfile] = useState(useTravel().profile);
  const [hours, setHours] = useState(FIRST_HOURS);
  const [startAt, setStartAt] = useState<string>();
  const settledHours = useDebounced(hours, STEPPING_PAUSE_MS);

  return (
    <Screen title={t("reach.title")}>
      <Card rows>
        <OriginRow origin={origin} subtitle={t("reach.how")} />
        <View style={styles.choices}>
          <ProfilePicker value={profile} onChange={setProfile} />
          <Stepper
            {...REACH_HOURS}
            label={t("reach.hours")}
            value={hours}
            step={0.5}
            format={(value) => t("stages.upTo", { time: format.duration(value * 60) })}
            onChange={setHours}
          />
          <StartTimeField value={startAt} onChange={setStartAt} />
        </View>
      </Card>
      {origin && <ReachableSummits from={origin.waypoint} hours={settledHours} profile={profile} startAt={startAt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.sm, padding: SPACE.md } });
