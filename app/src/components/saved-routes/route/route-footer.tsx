import { contentOf } from "@gratweg/core/saved-routes/views";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { draftSourceOf } from "@/atoms/saved-routes/draft-source";
import { Button } from "@/components/buttons/button";
import { StartButton } from "@/components/guidance/start/start-button";
import { Row } from "@/components/layout/row";
import { useOpenPlanner } from "@/hooks/routes/useOpenPlanner";
import { useOwnTiming } from "@/hooks/saved-routes/useOwnTiming";
import type { RouteProps } from "../route-props";

export function RouteFooter({ route }: RouteProps): ReactElement {
  const { t } = useTranslation(["routes", "common"]);
  const navigation = useNavigation();
  const { withPlan } = useOpenPlanner();
  const plan = useOwnTiming(route);
  return (
    <Row wrap>
      <Button
        kind="secondary"
        icon="vector-polyline-edit"
        label={t("common:edit")}
        onPress={() => withPlan(contentOf(plan), draftSourceOf(route))}
        style={footerButton}
      />
      <Button
        kind="secondary"
        icon="share-variant-outline"
        label={t("share.title")}
        onPress={() => navigation.navigate("ShareRoute", { id: route.id })}
        style={footerButton}
      />
      <StartButton route={route} style={footerButton} />
    </Row>
  );
}

export const { footerButton } = StyleSheet.create({ footerButton: { flexGrow: 1 } });
