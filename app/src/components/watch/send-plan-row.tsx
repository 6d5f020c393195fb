import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SaveFirst } from "@/components/saved-routes/save/save-first";
import { useEditedRoute } from "@/hooks/saved-routes/useEditedRoute";
import { useSendToWatch } from "@/hooks/saved-routes/useSendToWatch";
import { SendOffer, SendToWatchRow } from "./send-row";

interface Props {
  plan: RoutePlan;
}

/** A watch fetches routes from the account, so the planner's draft is saved first. */
export function SendPlanToWatchRow({ plan }: Props): ReactElement {
  const { t } = useTranslation("watch", { keyPrefix: "send" });
  const { send } = useSendToWatch();
  const { edited, isSaved } = useEditedRoute(plan);
  return (
    <SaveFirst plan={plan} signInReason={t("signIn")} dialogTitle={t("saveFirst")} onRoute={({ id }) => send(id)}>
      {(start) => (edited && isSaved ? <SendToWatchRow route={edited} /> : <SendOffer onPress={start} />)}
    </SaveFirst>
  );
}
