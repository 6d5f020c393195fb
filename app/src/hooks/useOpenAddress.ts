import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useSnackbar } from "./useSnackbar";

/** Makes the action that hands a phone, mail or web address to the app for it. */
export function useOpenAddress(): (address: string) => () => void {
  const { t } = useTranslation("places");
  const snackbar = useSnackbar();
  return (address) => () => void Linking.openURL(address).catch(() => snackbar.show(t("detail.noApp")));
}
