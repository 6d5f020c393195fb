import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Route } from "@gratweg/core/contract/saved-routes";
import { nameWithSuffix } from "@gratweg/core/saved-routes/names";
import { useSetAtom } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { draftSavedAtom } from "@/atoms/saved-routes/draft-source";
import { Text } from "@/components/display/text";
import { ToggleRow } from "@/components/form/toggle-row";
import { useRouteChanges } from "@/hooks/saved-routes/useRouteChanges";
import { useSuggestedName } from "@/hooks/saved-routes/useSuggestedName";
import { useServices } from "@/hooks/useServices";
import { NameDialog } from "../name-dialog";

interface Props {
  title: string;
  plan: RoutePlan;
  /** The saved route that the plan was made from. */
  edited: Route | undefined;
  onSaved: (route: Route) => void;
  onDismiss: () => void;
}

export function SaveDialog({ title, plan, edited, onSaved, onDismiss }: Props): ReactElement {
  const { t } = useTranslation("routes");
  const { haptics } = useServices();
  const { save } = useRouteChanges();
  const noteSaved = useSetAtom(draftSavedAtom);
  const suggestedName = useSuggestedName(plan);
  const [asNew, setAsNew] = useState(false);
  const editedName = edited && (asNew ? nameWithSuffix(edited.name, t("copySuffix")) : edited.name);

  async function submit(name: string): Promise<void> {
    const route = await save(plan, name, asNew ? undefined : edited);
    if (!route) return;
    haptics.play("success");
    noteSaved(route);
    onDismiss();
    onSaved(route);
  }

  return (
    <NameDialog title={title} name={editedName ?? suggestedName} onSubmit={submit} onDismiss={onDismiss}>
      {edited ? (
        <ToggleRow label={t("save.asNew")} hint={t("save.asNewHint")} value={asNew} onChange={setAsNew} />
      ) : (
        <Text variant="bodySmall" muted>
          {t("save.hint")}
        </Text>
      )}
    </NameDialog>
  );
}
