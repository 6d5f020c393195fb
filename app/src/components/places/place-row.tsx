import type { Place } from "@gratweg/core/contract/places";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { ListRow } from "@/components/display/list-row";
import { usePlaceWords } from "@/hooks/places/usePlaceWords";
import { PlaceIcon } from "./place-icon";

interface Props {
  place: Place;
  /** In place of its kind, height and village. */
  subtitle?: string;
  value?: ReactNode;
  /** In place of opening its details. */
  onPress?: () => void;
  children?: ReactNode;
}

export function PlaceRow({ place, subtitle, onPress, ...row }: Props): ReactElement {
  const navigation = useNavigation();
  const words = usePlaceWords();
  return (
    <ListRow
      {...row}
      icon={<PlaceIcon place={place} />}
      title={words.title(place)}
      subtitle={subtitle ?? words.facts(place)}
      chevron={!onPress}
      onPress={onPress ?? (() => navigation.navigate("Place", { id: place.id }))}
    />
  );
}
