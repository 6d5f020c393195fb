import type { SunnyPlace } from "@gratweg/core/contract/discover";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/display/badge";
import { ListRow } from "@/components/display/list-row";
import { Row } from "@/components/layout/row";
import { PlaceIcon } from "@/components/places/place-icon";
import { SPACE } from "@/constants/layout";
import { usePlaceWords } from "@/hooks/places/usePlaceWords";
import { useFormat } from "@/hooks/useFormat";
import { sunClock } from "@/utils/panorama/sun-clock";

interface Props {
  spot: SunnyPlace;
  /** How far it is. */
  way: string;
}

export function SunSpotRow({ spot: { place, sunrise, sunset }, way }: Props): ReactElement {
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  const format = useFormat();
  const words = usePlaceWords();
  const facts = [way, place.ele !== null && format.height(place.ele)];

  return (
    <ListRow
      icon={<PlaceIcon place={place} />}
      title={words.title(place)}
      subtitle={facts.filter(Boolean).join(" · ")}
      onPress={() => navigation.navigate("Place", { id: place.id })}
    >
      <Row wrap gap={SPACE.xs} style={styles.times}>
        {sunrise && (
          <Badge icon="weather-sunset-up" tone="info" label={t("sun.rise", { time: sunClock(format, sunrise) })} />
        )}
        {sunset && (
          <Badge icon="weather-sunset-down" tone="info" label={t("sun.set", { time: sunClock(format, sunset) })} />
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ times: { marginTop: SPACE.xs } });
