import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Route } from "@gratweg/core/contract/saved-routes";
import { useState, type ReactElement } from "react";
import type { IconName } from "@/components/display/icon";
import { PlanAction } from "@/components/routes/planner/plan-action";
import { useRequireAccount } from "@/hooks/account/useRequireAccount";
import { useEditedRoute } from "@/hooks/saved-routes/useEditedRoute";
import { SaveDialog } from "./save-dialog";

interface Props {
  plan: RoutePlan;
  icon: IconName;
  label: string;
  primary?: boolean;
  signInReason: string;
  dialogTitle: string;
  onRoute: (route: Route) => void;
}

/** A planner's button for something that needs a saved route: it has the user sign in and save first, if need be. */
export function SavingAction({ plan, signInReason, dialogTitle, onRoute, ...button }: Props): ReactElement {
  const requireAccount = useRequireAccount();
  const { edited, isSaved } = useEditedRoute(plan);
  const [isSaving, setSaving] = useState(false);

  function start(): void {
    if (edited && isSaved) onRoute(edited);
    else requireAccount(signInReason, () => setSaving(true));
  }

  return (
    <>
      <PlanAction {...button} onPress={start} />
      {isSaving && (
        <SaveDialog
          title={dialogTitle}
          plan={plan}
          edited={edited}
          onSaved={onRoute}
          onDismiss={() => setSaving(false)}
        />
      )}
    </>
  );
}
