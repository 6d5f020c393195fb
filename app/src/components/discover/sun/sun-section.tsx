import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import type { PlaceProps } from "@/components/places/detail/place-props";
import { QueryState } from "@/components/status/query-state";
import { Skeleton } from "@/components/status/skeleton";
import { SPACE } from "@/constants/layout";
import { useSunTimes } from "@/hooks/discover/useSunTimes";
import { DaylightBar } from "./daylight-bar";
import { SunDayRow } from "./sun-day-row";
import { SunFigures } from "./sun-figures";

export function SunSection({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation(["discover", "panorama"]);
  const navigation = useNavigation();
  const query = useSunTimes(place);
  const { lat, lon, name } = place;

  return (
    <Section title={t("sun.section")}>
      <Card rows>
        <ListRow
          icon="panorama-variant-outline"
          title={t("panorama:open")}
          subtitle={t("panorama:about")}
          onPress={() => navigation.navigate("Panorama", { lat, lon, name })}
        />
        <View>
          <SunDayRow />
          <View style={styles.times}>
            <QueryState query={query} compact skeleton={<Skeleton height={44} />}>
              {(spells) => <SunFigures spells={spells} />}
            </QueryState>
            <DaylightBar point={place} spells={query.data} />
          </View>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ times: { gap: SPACE.md, padding: SPACE.lg, paddingTop: 0 } });
