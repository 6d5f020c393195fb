import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { weatherPlaceAtom, type WeatherPlace } from "@/atoms/conditions-atom";

/** Opens the Weather tab on a place, from any screen. */
export function useShowWeather(): (place: WeatherPlace, date?: string) => void {
  const navigation = useNavigation();
  const choose = useSetAtom(weatherPlaceAtom);
  return (place, date) => {
    choose(place);
    navigation.navigate("Tabs", { screen: "Weather", params: date ? { date } : {} }, { pop: true });
  };
}
