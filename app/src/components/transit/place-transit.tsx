import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import type { PlaceProps } from "@/components/places/detail/place-props";

export function PlaceTransit({ place: { id, type } }: PlaceProps): ReactElement {
  const { t } = useTranslation("transit");
  const navigation = useNavigation();
  return (
    <Card rows>
      {type === "stop" && (
        <ListRow icon="bus-clock" title={t("board.title")} onPress={() => navigation.navigate("Stop", { id })} />
      )}
      <ListRow
        icon="bus"
        title={t("journey.byTransit")}
        subtitle={t("journey.thereAndBack")}
        onPress={() => navigation.navigate("Journey", { placeId: id })}
      />
    </Card>
  );
}
