import type { LocalFile } from "@gratweg/core/contract/client";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/buttons/button";
import { Field } from "@/components/form/field";
import { RADIUS } from "@/constants/layout";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  value?: LocalFile;
  onChange: (photo: LocalFile) => void;
  isMissing: boolean;
}

export function PhotoField({ value, onChange, isMissing }: Props): ReactElement {
  const { t } = useTranslation(["discover", "photos"]);
  const { photos } = useServices();
  const snackbar = useSnackbar();
  const backgroundColor = useTheme().colors.surfaceVariant;
  const pick = (): void =>
    void photos.pick().then(
      ([photo]) => photo && onChange(photo),
      () => snackbar.show(t("photos:refusals.not_a_photo")),
    );

  return (
    <Field label={t("add.photo")} error={isMissing ? t("add.photoMissing") : undefined}>
      {value && (
        <Image
          source={value.uri}
          accessibilityLabel={t("add.chosen")}
          contentFit="contain"
          cachePolicy="none"
          style={[styles.preview, { backgroundColor }]}
        />
      )}
      <Button
        kind="secondary"
        icon="image-outline"
        label={t(value ? "add.chooseAnother" : "add.choose")}
        onPress={pick}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ preview: { height: 200, borderRadius: RADIUS } });
