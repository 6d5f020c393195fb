import type { PublicActivity } from "@gratweg/core/contract/activities";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";

interface Props {
  activity: Pick<PublicActivity, "visibility" | "isSample">;
}

export function ActivityBadges({ activity }: Props): ReactElement {
  const { t } = useTranslation("activities");
  return (
    <>
      {activity.visibility === "public" && <Badge tone="info" icon="link-variant" label={t("sharing.public")} />}
      {activity.isSample && <Badge tone="caution" icon="flask-outline" label={t("sample")} />}
    </>
  );
}
