import type { LocalFile } from "@gratweg/core/contract/client";
import { pointSchema } from "@gratweg/core/contract/common";
import {
  addPhotoSpot,
  listPhotoSpots,
  MAX_SPOT_DESCRIPTION_LENGTH,
  MAX_SPOT_NAME_LENGTH,
  photoSpotTextSchema,
} from "@gratweg/core/contract/discover";
import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { SignInGate } from "@/components/account/sign-in-gate";
import { Button } from "@/components/buttons/button";
import { DiscardGuard } from "@/components/dialog/discard-guard";
import { Text } from "@/components/display/text";
import { TextField } from "@/components/form/text-field";
import { Screen } from "@/components/layout/screen";
import { CallStatus } from "@/components/status/call-status";
import { Notice } from "@/components/status/notice";
import { useSession } from "@/hooks/account/useSession";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useGoBack } from "@/hooks/useGoBack";
import { useSnackbar } from "@/hooks/useSnackbar";
import { newId } from "@/utils/new-id";
import { PhotoField } from "./photo-field";
import { PointField } from "./point-field";

const formSchema = photoSpotTextSchema.extend({ point: pointSchema, file: z.custom<LocalFile>(Boolean) });

type Props = StaticScreenProps<{ lat: number | string; lon: number | string; name?: string }>;

export function AddSpotScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation("discover");
  const session = useSession();
  const goBack = useGoBack();
  const snackbar = useSnackbar();
  const [id] = useState(newId);
  const call = useApiMutation(addPhotoSpot, { invalidates: [listPhotoSpots] });
  const near = { lat: Number(params.lat), lon: Number(params.lon) };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    // A point without a name may be the user's home, so it is never published unless they choose it.
    defaultValues: { name: params.name ?? "", description: "", point: params.name ? near : undefined },
  });
  const file = useController({ control, name: "file" }).field;
  const point = useController({ control, name: "point" }).field;
  const publish = (): void => void handleSubmit(({ point: at, ...form }) => call.mutate({ id, ...at, ...form }))();
  const { errors, dirtyFields } = formState;

  // After the render that lifts the guard.
  const leave = useEffectEvent(() => {
    snackbar.show(t("add.done"));
    goBack();
  });
  useEffect(() => {
    if (call.isSuccess) leave();
  }, [call.isSuccess]);

  const footer = (
    <>
      {/* That field takes no focus, and may be out of sight. */}
      {errors.point && <Notice tone="danger" message={t("add.whereMissing")} />}
      <CallStatus call={call} onRetry={publish} />
      <Button icon="earth" label={t("add.publish")} busy={call.isPending} onPress={publish} />
    </>
  );

  return (
    <Screen title={t("add.title")} footer={session && footer}>
      <SignInGate icon="camera-outline" reason={t("spots.signInToAdd")}>
        <Text muted>{t("add.public")}</Text>
        <PhotoField value={file.value} onChange={file.onChange} isMissing={Boolean(errors.file)} />
        <TextField
          control={control}
          name="name"
          label={t("add.name")}
          error={t("add.nameMissing")}
          maxLength={MAX_SPOT_NAME_LENGTH}
        />
        <PointField near={near} value={point.value} onChange={point.onChange} />
        <TextField
          control={control}
          name="description"
          label={t("add.description")}
          hint={t("add.descriptionHint")}
          maxLength={MAX_SPOT_DESCRIPTION_LENGTH}
          multiline
        />
      </SignInGate>
      <DiscardGuard when={Object.keys(dirtyFields).length > 0 && !call.isSuccess} />
    </Screen>
  );
}
