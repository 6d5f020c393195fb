import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Route } from "@gratweg/core/contract/saved-routes";
import { useState, type ReactElement } from "react";
import { useRequireAccount } from "@/hooks/account/useRequireAccount";
import { useEditedRoute } from "@/hooks/saved-routes/useEditedRoute";
import { SaveDialog } from "./save-dialog";

export interface SaveFirstProps {
  plan: RoutePlan;
  signInReason: string;
  dialogTitle: string;
  onRoute: (route: Route) => void;
}

interface Props extends SaveFirstProps {
  children: (start: () => void) => ReactElement;
}

/** Around a control that needs the plan as a saved route: it has the user sign in and save first, if need be. */
export function SaveFirst({ plan, signInReason, dialogTitle, onRoute, children }: Props): ReactElement {
  const requireAccount = useRequireAccount();
  const { edited, isSaved } = useEditedRoute(plan);
  const [isSaving, setSaving] = useState(false);

  function start(): void {
    if (edited && isSaved) onRoute(edited);
    else requireAccount(signInReason, () => setSaving(true));
  }

  return (
    <>
      {children(start)}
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
