import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { farewellsAtom } from "@/atoms/account/farewells";
import { useSnackbar } from "@/hooks/useSnackbar";
import { Notice } from "../status/notice";

/** Shows for as long as the server has not confirmed that a deleted account is gone. */
export function DeletionNotice(): ReactElement | null {
  const { t } = useTranslation(["profile", "common"]);
  const { showError } = useSnackbar();
  const [farewells, changeFarewells] = useAtom(farewellsAtom);
  const deletion = farewells.find(({ call }) => call === "deleteMe");
  const dismiss = (): void => void changeFarewells((all) => all.filter((other) => other !== deletion)).catch(showError);

  if (!deletion) return null;
  if (deletion.token) return <Notice icon="cloud-clock-outline" message={t("erase.waiting")} />;
  return (
    <Notice tone="caution" message={t("erase.unconfirmed")} action={{ label: t("common:close"), onPress: dismiss }} />
  );
}
