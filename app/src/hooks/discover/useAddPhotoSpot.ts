import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRequireAccount } from "@/hooks/account/useRequireAccount";
import type { Waypoint } from "@/utils/routes/draft";

/** Opens the form with its map round a point. A named point, such as a place, is also where the spot starts out. */
export function useAddPhotoSpot(): (near: Waypoint) => void {
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  return ({ lat, lon, name = "" }) =>
    requireAccount(t("spots.signInToAdd"), () => navigation.navigate("AddPhotoSpot", { lat, lon, name }));
}
