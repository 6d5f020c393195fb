import { nameWithSuffix } from "@gratweg/core/saved-routes/names";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Dialog } from "@/components/dialog/dialog";
import { ListRow } from "@/components/display/list-row";
import { ToggleRow } from "@/components/form/toggle-row";
import { Card } from "@/components/layout/card";
import { SendToWatchRow } from "@/components/watch/send-row";
import { useRouteChanges } from "@/hooks/saved-routes/useRouteChanges";
import { useGoBack } from "@/hooks/useGoBack";
import { useSnackbar } from "@/hooks/useSnackbar";
import { NameDialog } from "../name-dialog";
import type { RouteProps } from "../route-props";
import { switchRowInList, VisibilitySwitch } from "../visibility-switch";

export function ManageRows({ route }: RouteProps): ReactElement {
  const { t } = useTranslation(["routes", "common"]);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const snackbar = useSnackbar();
  const { save, label, remove } = useRouteChanges();
  const [dialog, setDialog] = useState<"rename" | "delete" | null>(null);
  const close = (): void => setDialog(null);

  async function rename(name: string): Promise<void> {
    if (name === route.name || (await label(route, { name }))) close();
  }

  async function duplicate(): Promise<void> {
    const copy = await save(route, nameWithSuffix(route.name, t("copySuffix")));
    if (copy) navigation.navigate("SavedRoute", { id: copy.id });
  }

  async function deleteRoute(): Promise<void> {
    close();
    goBack();
    if (await remove(route)) snackbar.show(t("delete.done"));
  }

  return (
    <>
      <Card rows style={styles.rows}>
        <SendToWatchRow route={route} />
        <ToggleRow
          icon="flag-checkered"
          label={t("state.completed")}
          value={route.state === "completed"}
          onChange={(on) => void label(route, { state: on ? "completed" : "saved" })}
          style={switchRowInList}
        />
        <VisibilitySwitch route={route} />
        <ListRow icon="form-textbox" title={t("rename")} chevron={false} onPress={() => setDialog("rename")} />
        <ListRow icon="content-copy" title={t("duplicate")} chevron={false} onPress={() => void duplicate()} />
        <ListRow
          icon="trash-can-outline"
          title={t("delete.row")}
          danger
          chevron={false}
          onPress={() => setDialog("delete")}
        />
      </Card>
      {dialog === "rename" && <NameDialog title={t("rename")} name={route.name} onSubmit={rename} onDismiss={close} />}
      <Dialog
        visible={dialog === "delete"}
        title={t("delete.title")}
        message={t("delete.message", { name: route.name })}
        confirm={{ label: t("common:delete"), kind: "danger", onPress: () => void deleteRoute() }}
        onDismiss={close}
      />
    </>
  );
}

const styles = StyleSheet.create({ rows: { borderWidth: 0, borderTopWidth: 1, borderRadius: 0 } });
