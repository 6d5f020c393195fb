import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlanAction } from "@/components/routes/planner/plan-action";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SavingAction } from "@/components/saved-routes/save/saving-action";
import { useSession } from "@/hooks/account/useSession";
import { StartFlow } from "./start-flow";

/** Saving is what stores a route's map. A visitor, who may have no signal to sign in with, is guided without. */
export function StartAction({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation(["guidance", "routes"]);
  const session = useSession();
  const button = { primary: true, icon: "navigation-variant", label: t("start.label") } as const;
  return (
    <StartFlow plan={plan}>
      {(start, isStarting) =>
        session ? (
          <SavingAction
            {...button}
            plan={plan}
            signInReason={t("routes:signIn.save")}
            dialogTitle={t("start.saveFirst")}
            onRoute={start}
          />
        ) : (
          <PlanAction {...button} busy={isStarting} onPress={() => start(plan)} />
        )
      }
    </StartFlow>
  );
}
