import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "@/components/buttons/button";
import { useRouteTo } from "@/hooks/places/useRouteTo";
import type { Spot } from "@/utils/places/spot";
import { PlacePicker } from "./search/place-picker";

interface Props {
  label: string;
  destination: Spot;
  style?: StyleProp<ViewStyle>;
}

export function RouteHereButton({ destination, ...button }: Props): ReactElement {
  const { t } = useTranslation("places");
  const { origin, planFrom } = useRouteTo(destination);
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Button {...button} icon="directions" onPress={() => (origin ? planFrom(origin.waypoint) : setPicking(true))} />
      {isPicking && (
        <PlacePicker label={t("origin.choose")} offersPosition onPick={planFrom} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
