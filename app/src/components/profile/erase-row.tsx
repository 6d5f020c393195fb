import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../display/list-row";
import { EraseDialog } from "./erase-dialog";

export function EraseRow(): ReactElement {
  const { t } = useTranslation("profile");
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        danger
        icon="trash-can-outline"
        title={t("erase.title")}
        chevron={false}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <EraseDialog onDismiss={() => setIsAsking(false)} />}
    </>
  );
}
