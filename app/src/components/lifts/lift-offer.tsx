import type { Lift } from "@gratweg/core/contract/lifts";
import type { Station } from "@gratweg/core/contract/planning";
import { stationOf } from "@gratweg/core/lifts/stations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/button";
import { ListRow } from "@/components/display/list-row";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  lift: Lift;
  disabled: boolean;
  onRide: (from: Station) => void;
}

export function LiftOffer({ lift, disabled, onRide }: Props): ReactElement {
  const { t } = useTranslation("tours");
  const format = useFormat();
  const kind = t(`lifts.kind.${lift.kind}`);
  const heightOf = (station: Station): string => format.height(stationOf(lift, station).ele);
  const heights = t("lifts.heights", { bottom: heightOf("bottom"), top: heightOf("top") });

  return (
    <View role="group" aria-label={lift.name ?? kind}>
      <ListRow icon="gondola" title={lift.name ?? kind} subtitle={lift.name ? `${kind} · ${heights}` : heights}>
        <Row wrap style={styles.directions}>
          {lift.boardsAt.map((from) => (
            <Button
              key={from}
              kind="secondary"
              icon={from === "bottom" ? "arrow-top-right" : "arrow-bottom-right"}
              label={t(`lifts.add.${from}`)}
              disabled={disabled}
              onPress={() => onRide(from)}
            />
          ))}
        </Row>
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({ directions: { marginTop: SPACE.xs } });
