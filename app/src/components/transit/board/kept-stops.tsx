import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { snapshotIndexAtom } from "@/atoms/transit/keep-timetables";
import { recentStopsAtom } from "@/atoms/transit/recent-stops-atom";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";

export function KeptStops(): ReactElement | null {
  const { t } = useTranslation("transit");
  const navigation = useNavigation();
  const stops = [...useAtomValue(recentStopsAtom), ...useAtomValue(snapshotIndexAtom).flatMap((entry) => entry.stops)];
  if (stops.length === 0) return null;
  return (
    <Section title={t("board.kept")}>
      <Card rows>
        {[...new Map(stops.map(({ id, name }) => [id, name]))].map(([id, name]) => (
          <ListRow key={id} icon="bus-stop" title={name} onPress={() => navigation.navigate("Stop", { id })} />
        ))}
      </Card>
    </Section>
  );
}
