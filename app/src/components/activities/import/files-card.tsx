import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { uploadsAtom } from "@/atoms/activities/uploads-atom";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";

export function FilesCard(): ReactElement {
  const { t } = useTranslation("activities");
  const { files } = useServices();
  const { showError } = useSnackbar();
  const upload = useSetAtom(uploadsAtom);
  return (
    <Card>
      <Text muted>{t("import.filesHint")}</Text>
      <Button
        icon="file-upload-outline"
        label={t("import.choose")}
        onPress={() => void files.pick({ multiple: true }).then(upload, showError)}
      />
    </Card>
  );
}
