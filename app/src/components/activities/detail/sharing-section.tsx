import { HIDDEN_END_M } from "@gratweg/core/activities/hidden-ends";
import type { Activity } from "@gratweg/core/contract/activities";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { activityEdit } from "@/atoms/activities/activity-edit";
import { ListRow } from "@/components/display/list-row";
import { ToggleRow } from "@/components/form/toggle-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { switchRowInList } from "@/components/saved-routes/visibility-switch";
import { useActivityChange } from "@/hooks/activities/useActivityChange";
import { usePendingEdits } from "@/hooks/offline/useOutbox";
import { useFormat } from "@/hooks/useFormat";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { activityLink } from "@/utils/activities/activity-link";

interface Props {
  activity: Activity;
}

export function SharingSection({ activity }: Props): ReactElement {
  const { t } = useTranslation(["activities", "routes"]);
  const { api, sharing } = useServices();
  const format = useFormat();
  const snackbar = useSnackbar();
  const change = useActivityChange(activity);
  const isPublic = activity.visibility === "public";
  const isUnsynced = usePendingEdits(activityEdit).some(({ id, labels }) => id === activity.id && labels?.visibility);
  const privateHint = isUnsynced ? "sharing.stillPublic" : "sharing.privateHint";

  async function share(): Promise<void> {
    const outcome = await sharing.shareLink({ url: activityLink(api.baseUrl, activity.id), title: activity.name });
    if (outcome === "copied") snackbar.show(t("routes:link.copied"));
  }

  return (
    <Section title={t("sharing.title")}>
      <Card rows>
        <ToggleRow
          icon={isPublic ? "lock-open-variant-outline" : "lock-outline"}
          label={t("sharing.makePublic")}
          hint={t(isPublic ? "sharing.publicHint" : privateHint, { distance: format.distance(HIDDEN_END_M) })}
          value={isPublic}
          onChange={(on) => void change({ visibility: on ? "public" : "private" })}
          style={switchRowInList}
        />
        {isPublic && (
          <ListRow
            icon="link-variant"
            title={t("routes:link.title")}
            subtitle={isUnsynced ? t("sharing.worksLater") : t("routes:link.hint")}
            chevron={false}
            onPress={() => void share().catch(snackbar.showError)}
          />
        )}
      </Card>
    </Section>
  );
}
