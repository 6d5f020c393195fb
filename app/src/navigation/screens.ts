import { SignInScreen } from "@/components/account/sign-in-screen";
import { ActivityScreen } from "@/components/activities/detail/activity-screen";
import { FeedScreen } from "@/components/activities/feed/feed-screen";
import { ImportScreen } from "@/components/activities/import/import-screen";
import { BulletinScreen } from "@/components/conditions/avalanche/bulletin-screen";
import { WeatherPointScreen } from "@/components/conditions/weather/weather-point-screen";
import { WeatherScreen } from "@/components/conditions/weather/weather-screen";
import { DiscoverScreen } from "@/components/discover/discover-screen";
import { AddSpotScreen } from "@/components/discover/photo-spots/add-spot-screen";
import { RaceScreen } from "@/components/discover/races/race-screen";
import { EscapeScreen } from "@/components/escape/escape-screen";
import { LiveScreen } from "@/components/live/viewer/live-screen";
import { WidgetScreen } from "@/components/widget/widget-screen";
import { MapScreen } from "@/components/map/home/map-screen";
import { PanoramaScreen } from "@/components/panorama/panorama-screen";
import { PlaceScreen } from "@/components/places/detail/place-screen";
import { RadarScreen } from "@/components/places/radar/radar-screen";
import { ProfileScreen } from "@/components/profile/profile-screen";
import { AboutScreen } from "@/components/profile/about/about-screen";
import { SettingsScreen } from "@/components/profile/settings/settings-screen";
import { PredictionsScreen } from "@/components/profile/pace/predictions-screen";
import { SegmentScreen } from "@/components/segments/detail/segment-screen";
import { ReplayScreen } from "@/components/segments/replay/replay-screen";
import { RivalsScreen } from "@/components/segments/replay/rivals-screen";
import { WatchLinkScreen } from "@/components/watch/watch-link-screen";
import { tab } from "./tab";
import { SavedRoutesScreen } from "@/components/saved-routes/list/saved-routes-screen";
import { SavedRouteScreen } from "@/components/saved-routes/route/saved-route-screen";
import { ShareRouteScreen } from "@/components/saved-routes/share/share-route-screen";
import { SharedRouteScreen } from "@/components/saved-routes/share/shared-route-screen";
import { ACTIVITY_PATH } from "@/utils/activities/activity-link";
import { LIVE_PATH } from "@/utils/live/live-link";
import { WIDGET_PATH } from "@/utils/widget/widget-face";
import { SHARED_ROUTE_PATH } from "@/utils/saved-routes/share-link";
import { ReachabilityScreen } from "@/components/reachability/reachability-screen";
import { StagesScreen } from "@/components/stages/stages-screen";
import { BrokenLinkScreen } from "@/components/status/broken-link-screen";
import { SummitLogScreen } from "@/components/visits/summit-log-screen";
import { StopScreen } from "@/components/transit/board/stop-screen";
import { TransitScreen } from "@/components/transit/board/transit-screen";
import { JourneyScreen } from "@/components/transit/journey/journey-screen";
import { TripScreen } from "@/components/transit/journey/trip-screen";
import { NavigationScreen } from "@/components/guidance/navigation-screen";
import { BestDayScreen } from "@/components/tour-check/best-day/best-day-screen";

/** In the bar's order: Map, Feed, Discover, Weather, Profile. */
export const TABS = {
  Map: tab(MapScreen, "", "map-outline", "map"),
  Feed: tab(FeedScreen, "feed", "view-agenda-outline", "view-agenda"),
  Discover: tab(DiscoverScreen, "discover", "compass-outline", "compass"),
  Weather: tab(WeatherScreen, "weather", "cloud-outline", "cloud"),
  Profile: tab(ProfileScreen, "profile", "account-outline", "account"),
};

/** What opens over the tabs. A screen's parameters are typed by its `StaticScreenProps`. */
export const SCREENS = {
  SignIn: { screen: SignInScreen, linking: "sign-in" },
  Settings: { screen: SettingsScreen, linking: "settings" },
  WatchLink: { screen: WatchLinkScreen, linking: "watch" },
  About: { screen: AboutScreen, linking: "about" },
  Activity: { screen: ActivityScreen, linking: ACTIVITY_PATH },
  Live: { screen: LiveScreen, linking: LIVE_PATH },
  Widget: { screen: WidgetScreen, linking: WIDGET_PATH },
  Import: { screen: ImportScreen, linking: "import" },
  Panorama: { screen: PanoramaScreen, linking: "panorama" },
  Race: { screen: RaceScreen, linking: "races/:id" },
  AddPhotoSpot: { screen: AddSpotScreen, linking: "photo-spots/new" },
  Place: { screen: PlaceScreen, linking: "places/:id" },
  Transit: { screen: TransitScreen, linking: "stops" },
  Stop: { screen: StopScreen, linking: "stops/:id" },
  Trip: { screen: TripScreen, linking: "stops/:stopId/trip" },
  Journey: { screen: JourneyScreen, linking: "journey" },
  WeatherPoint: { screen: WeatherPointScreen, linking: "weather/point" },
  Bulletin: { screen: BulletinScreen, linking: "avalanche/:id" },
  BestDay: { screen: BestDayScreen, linking: "best-day" },
  Radar: { screen: RadarScreen, linking: "radar" },
  Navigation: { screen: NavigationScreen, linking: "navigation" },
  Escape: { screen: EscapeScreen, linking: "navigation/escape" },
  Stages: { screen: StagesScreen, linking: "stages" },
  Reachability: { screen: ReachabilityScreen, linking: "reachability" },
  SummitLog: { screen: SummitLogScreen, linking: "summit-log" },
  Segment: { screen: SegmentScreen, linking: "segments/:id/:sport" },
  Rivals: { screen: RivalsScreen, linking: "activities/:id/rivals" },
  Replay: { screen: ReplayScreen, linking: "activities/:id/replay/:rivalId" },
  Predictions: { screen: PredictionsScreen, linking: "predictions" },
  SavedRoutes: { screen: SavedRoutesScreen, linking: "routes" },
  SavedRoute: { screen: SavedRouteScreen, linking: "routes/:id" },
  ShareRoute: { screen: ShareRouteScreen, linking: "routes/:id/share" },
  SharedRoute: { screen: SharedRouteScreen, linking: SHARED_ROUTE_PATH },
  BrokenLink: { screen: BrokenLinkScreen, linking: "*" },
};
