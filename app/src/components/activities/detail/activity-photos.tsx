import { addActivityPhoto, deleteActivityPhoto, getActivity, listActivities } from "@gratweg/core/contract/activities";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/buttons/icon-button";
import { Dialog } from "@/components/dialog/dialog";
import { Section } from "@/components/layout/section";
import { PhotoStrip } from "@/components/photos/photo-strip";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { Notice } from "@/components/status/notice";
import { DARKROOM } from "@/constants/scenery";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { isOwn, type ActivityProps } from "./activity-props";

const invalidates = [getActivity, listActivities];

export function ActivityPhotos({ activity }: ActivityProps): ReactElement | null {
  const { t } = useTranslation(["activities", "photos", "common"]);
  const services = useServices();
  const { showError } = useSnackbar();
  const adding = useApiMutation(addActivityPhoto, { invalidates });
  const deleting = useApiMutation(deleteActivityPhoto, { invalidates });
  const [openId, setOpenId] = useState<string>();
  const [isAsking, setAsking] = useState(false);

  const { id, name, photoIds } = activity;
  const photos = photoIds.map((photoId, index) => ({ photoId, name: `${name} (${index + 1})` }));
  const open = photos.find(({ photoId }) => photoId === openId);
  if (photos.length === 0 && !isOwn(activity)) return null;

  async function add(): Promise<void> {
    for (const file of await services.photos.pick({ multiple: true })) await adding.mutateAsync({ id, file });
  }

  async function remove(photoId: string): Promise<void> {
    await deleting.mutateAsync({ id, photoId }).catch(showError);
    setAsking(false);
    setOpenId(undefined);
  }

  return (
    <Section title={t("photos:title")}>
      <PhotoStrip
        photos={photos}
        onOpen={({ photoId }) => setOpenId(photoId)}
        onAdd={isOwn(activity) ? () => void add().catch(showError) : undefined}
      />
      {adding.isPending && <Notice icon="cloud-upload-outline" message={t("photos.sending")} />}
      {open && (
        <PhotoViewer photos={photos} photo={open} onChange={(photo) => setOpenId(photo?.photoId)}>
          {isOwn(activity) && (
            <IconButton
              icon="delete-outline"
              label={t("photos.delete")}
              color={DARKROOM.ink}
              onPress={() => setAsking(true)}
            />
          )}
          {isAsking && (
            <Dialog
              title={t("photos.deleteTitle")}
              confirm={{
                label: t("common:delete"),
                kind: "danger",
                busy: deleting.isPending,
                onPress: () => void remove(open.photoId),
              }}
              onDismiss={() => setAsking(false)}
            />
          )}
        </PhotoViewer>
      )}
    </Section>
  );
}
