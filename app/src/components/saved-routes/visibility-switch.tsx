import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ToggleRow } from "@/components/form/toggle-row";
import { SPACE } from "@/constants/layout";
import { useIsPublicOnServer } from "@/hooks/saved-routes/useSavedRoutes";
import { useRouteChanges } from "@/hooks/saved-routes/useRouteChanges";
import type { RouteProps } from "./route-props";

export function VisibilitySwitch({ route }: RouteProps): ReactElement {
  const { t } = useTranslation("routes");
  const { label } = useRouteChanges();
  const isPublic = route.visibility === "public";
  const privateHint = useIsPublicOnServer(route.id) ? "visibility.revoking" : "visibility.privateHint";
  return (
    <ToggleRow
      icon={isPublic ? "lock-open-variant-outline" : "lock-outline"}
      label={t("visibility.public")}
      hint={t(isPublic ? "visibility.publicHint" : privateHint)}
      value={isPublic}
      onChange={(on) => void label(route, { visibility: on ? "public" : "private" })}
      style={switchRowInList}
    />
  );
}

export const { switchRowInList } = StyleSheet.create({
  switchRowInList: { minHeight: 52, paddingHorizontal: SPACE.lg, paddingVertical: 10 },
});
