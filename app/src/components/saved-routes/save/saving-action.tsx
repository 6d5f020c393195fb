import type { ReactElement } from "react";
import type { IconName } from "@/components/display/icon";
import { PlanAction } from "@/components/routes/planner/plan-action";
import { SaveFirst, type SaveFirstProps } from "./save-first";

interface Props extends SaveFirstProps {
  icon: IconName;
  label: string;
  primary?: boolean;
}

/** A planner's button for something that needs a saved route. */
export function SavingAction({ icon, label, primary, ...saving }: Props): ReactElement {
  return (
    <SaveFirst {...saving}>
      {(start) => <PlanAction icon={icon} label={label} primary={primary} onPress={start} />}
    </SaveFirst>
  );
}
