import { useAtomValue } from "jotai";
import { useCallback, useEffect, type ReactElement } from "react";
import { BackHandler, Platform } from "react-native";
import { tokenAtom } from "@/atoms/account/session-atom";
import { tourHeadAtom } from "@/atoms/guidance/tour-atom";
import { openScreensAtom, type Screen } from "../atoms/screen-atom";
import { useScreens } from "../hooks/useScreens";
import { Swipeable } from "../kit/swipeable";
import { AccountScreen } from "./account-screen";
import { FaceScreen } from "./face/face-screen";
import { LinkScreen } from "./link-screen";
import { LiveScreen } from "./live/live-screen";
import { MenuScreen } from "./menu-screen";
import { RecordScreen } from "./record-screen";
import { RouteScreen } from "./routes/route-screen";
import { RoutesScreen } from "./routes/routes-screen";
import { FinishScreen } from "./tour/finish-screen";
import { TourScreen } from "./tour/tour-screen";
import { FreshWarning } from "./tour/tour-warning";
import { TransitScreen } from "./transit-screen";
import { WeatherScreen } from "./weather-screen";

const SCREENS = {
  account: AccountScreen,
  face: FaceScreen,
  finish: FinishScreen,
  live: LiveScreen,
  menu: MenuScreen,
  record: RecordScreen,
  routes: RoutesScreen,
  transit: TransitScreen,
  weather: WeatherScreen,
};

export function Screens(): ReactElement {
  const { back, closeAll } = useScreens();
  const screen = useAtomValue(openScreensAtom).at(-1);
  const isLinked = useAtomValue(tokenAtom) !== null;
  const isUnderWay = useAtomValue(tourHeadAtom) !== null;
  const swipe = useCallback((step: number) => step < 0 && back(), [back]);

  useEffect(closeAll, [closeAll, isLinked, isUnderWay]);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const button = BackHandler.addEventListener("hardwareBackPress", () => {
      back();
      return true;
    });
    return () => button.remove();
  }, [back]);

  const First = isUnderWay ? TourScreen : isLinked ? FaceScreen : LinkScreen;
  return (
    <Swipeable onSwipe={swipe}>
      {screen ? <Opened {...screen} /> : <First />}
      {screen && isUnderWay && <FreshWarning />}
    </Swipeable>
  );
}

function Opened(screen: Screen): ReactElement {
  if (screen.name === "route") return <RouteScreen id={screen.id} />;
  const Shown = SCREENS[screen.name];
  return <Shown />;
}
