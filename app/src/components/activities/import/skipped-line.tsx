import { getOfferedRoutes, IMPORT_LIMITS, type SkippedFile } from "@gratweg/core/contract/imports";
import { Refusal } from "@gratweg/core/contract/refusal";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/button";
import { Text } from "@/components/display/text";
import { SPACE } from "@/constants/layout";
import { useSaveFoundRoutes } from "@/hooks/saved-routes/useSaveFoundRoutes";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { describeError } from "@/utils/describe-error";

interface Props {
  skipped: SkippedFile;
  namesFile: boolean;
}

export function SkippedLine({ skipped: { file, code, message, line, routeId }, namesFile }: Props): ReactElement {
  const { t } = useTranslation("activities");
  const { api } = useServices();
  const saveRoutes = useSaveFoundRoutes();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: async (id: string) => saveRoutes((await api.call(getOfferedRoutes, { id })).items),
    onError: useSnackbar().showError,
  });
  return (
    <View style={styles.line}>
      {namesFile && <Text variant="labelMedium">{file}</Text>}
      <Text variant="bodySmall">{describeError(new Refusal(422, code, message, { ...IMPORT_LIMITS, line }))}</Text>
      {routeId && !isSuccess && (
        <Button
          kind="secondary"
          icon="bookmark-outline"
          label={t("report.saveRoute")}
          busy={isPending}
          onPress={() => mutate(routeId)}
          style={styles.offer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: SPACE.xs },
  offer: { alignSelf: "flex-start", marginTop: SPACE.sm },
});
