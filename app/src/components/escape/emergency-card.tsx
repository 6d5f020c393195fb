import type { UsableReading } from "@gratweg/core/guidance/reading";
import { dialAddress } from "@gratweg/core/places/contact";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/button";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { SPACE } from "@/constants/layout";
import { useOpenAddress } from "@/hooks/useOpenAddress";
import { SpokenPosition } from "./spoken-position";

const EUROPEAN_NUMBER = "112";
const RESCUE_SERVICES = [
  { service: "austria", number: "140" },
  { service: "regional", number: "144" },
  { service: "rega", number: "1414" },
  { service: "regaAbroad", number: "+41 333 333 333" },
] as const;

interface Props {
  position: UsableReading | null;
}

export function EmergencyCard({ position }: Props): ReactElement {
  const { t } = useTranslation("escape");
  const open = useOpenAddress();
  return (
    <Section title={t("emergency.title")}>
      <Card rows>
        <View style={styles.call}>
          <Button
            kind="danger"
            icon="phone"
            label={t("emergency.call", { number: EUROPEAN_NUMBER })}
            onPress={open(dialAddress(EUROPEAN_NUMBER))}
            style={styles.button}
          />
          {position && <SpokenPosition position={position} />}
          <Text variant="bodySmall">{t("emergency.noSignal")}</Text>
        </View>
        {RESCUE_SERVICES.map(({ service, number }) => (
          <ListRow
            key={service}
            icon="phone-outline"
            title={number}
            subtitle={t(`emergency.${service}`)}
            onPress={open(dialAddress(number))}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ call: { gap: SPACE.md, padding: SPACE.lg }, button: { minHeight: 56 } });
