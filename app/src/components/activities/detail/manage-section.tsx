import type { Activity } from "@gratweg/core/contract/activities";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { useActivityChange } from "@/hooks/activities/useActivityChange";
import { useGoBack } from "@/hooks/useGoBack";
import { useSnackbar } from "@/hooks/useSnackbar";

interface Props {
  activity: Activity;
}

export function ManageSection({ activity }: Props): ReactElement {
  const { t } = useTranslation(["activities", "common"]);
  const goBack = useGoBack();
  const snackbar = useSnackbar();
  const change = useActivityChange(activity);
  const [isAsking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    setAsking(false);
    goBack();
    if (await change(null)) snackbar.show(t("delete.done"));
  }

  return (
    <>
      <Card rows>
        <ListRow
          icon="information-outline"
          title={t(`source.${activity.source}`)}
          subtitle={activity.device ?? undefined}
        />
        <ListRow
          icon="trash-can-outline"
          title={t("delete.row")}
          danger
          chevron={false}
          onPress={() => setAsking(true)}
        />
      </Card>
      {isAsking && (
        <Dialog
          title={t("delete.title")}
          message={t(activity.twins.length > 0 ? "delete.messageWithTwins" : "delete.message")}
          confirm={{ label: t("common:delete"), kind: "danger", onPress: () => void remove() }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
