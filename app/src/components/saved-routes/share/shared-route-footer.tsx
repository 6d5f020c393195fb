import type { SharedRoute } from "@gratweg/core/contract/saved-routes";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Row } from "@/components/layout/row";
import { useRequireAccount } from "@/hooks/account/useRequireAccount";
import { useExportGpx } from "@/hooks/saved-routes/useExportGpx";
import { useRouteChanges } from "@/hooks/saved-routes/useRouteChanges";
import { footerButton } from "../route/route-footer";

interface Props {
  route: SharedRoute;
}

export function SharedRouteFooter({ route }: Props): ReactElement {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const exportGpx = useExportGpx();
  const { save } = useRouteChanges();

  async function keep(): Promise<void> {
    const copy = await save(route, route.name);
    if (copy) navigation.navigate("SavedRoute", { id: copy.id });
  }

  return (
    <Row wrap>
      <Button
        kind="secondary"
        icon="file-export-outline"
        label="GPX"
        onPress={() => exportGpx(route)}
        style={footerButton}
      />
      <Button
        icon="bookmark-outline"
        label={t("shared.keep")}
        onPress={() => requireAccount(t("signIn.save"), () => void keep())}
        style={footerButton}
      />
    </Row>
  );
}
