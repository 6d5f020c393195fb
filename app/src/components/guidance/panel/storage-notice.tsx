import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
import { Notice } from "@/components/status/notice";

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation("guidance");
  return useAtomValue(tourViewAtom).cannotStore ? <Notice tone="danger" message={t("fault.storage")} /> : null;
}
