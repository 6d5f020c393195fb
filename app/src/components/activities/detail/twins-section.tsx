import { separateActivity, type Activity } from "@gratweg/core/contract/activities";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ACTIVITY_CALLS } from "@/api/activities";
import { Button } from "@/components/buttons/button";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useFormat } from "@/hooks/useFormat";
import { useSnackbar } from "@/hooks/useSnackbar";

interface Props {
  activity: Activity;
}

export function TwinsSection({ activity: { twins } }: Props): ReactElement | null {
  const { t } = useTranslation("activities");
  const format = useFormat();
  const snackbar = useSnackbar();
  const { mutateAsync, isPending } = useApiMutation(separateActivity, { invalidates: ACTIVITY_CALLS });
  if (twins.length === 0) return null;
  const separate = (id: string): void =>
    void mutateAsync({ id }).then(() => snackbar.show(t("twins.separated")), snackbar.showError);
  return (
    <Section title={t("twins.title")}>
      <Card rows>
        {twins.map(({ id, device, distanceM, movingSeconds }) => (
          <ListRow
            key={id}
            icon="watch-variant"
            title={device ?? t("twins.otherDevice")}
            subtitle={`${format.distance(distanceM)} · ${format.duration(movingSeconds / 60)}`}
            action={<Button kind="text" label={t("twins.separate")} busy={isPending} onPress={() => separate(id)} />}
          />
        ))}
      </Card>
      <Text variant="bodySmall" muted>
        {t("twins.hint")}
      </Text>
    </Section>
  );
}
