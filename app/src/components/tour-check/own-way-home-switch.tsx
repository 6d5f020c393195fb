import type { RouteContent } from "@gratweg/core/contract/saved-routes";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { lineKey } from "@/api/line-key";
import { ownWayHomeAtom } from "@/atoms/tour-check/own-way-home-atom";
import { ToggleRow } from "@/components/form/toggle-row";
import { Card } from "@/components/layout/card";
import { switchRowInList } from "@/components/saved-routes/visibility-switch";
import { useOwnWayHome } from "@/hooks/tour-check/useOwnWayHome";

const MOST_LINES_KEPT = 50;

export function OwnWayHomeSwitch({ plan }: { plan: RouteContent }): ReactElement | null {
  const { t } = useTranslation("check");
  const setLines = useSetAtom(ownWayHomeAtom);
  const isOn = useOwnWayHome(plan);
  if (plan.journeys?.length) return null;

  function change(turnsOn: boolean): void {
    const line = lineKey(plan);
    setLines((lines) => (turnsOn ? [...lines, line].slice(-MOST_LINES_KEPT) : lines.filter((each) => each !== line)));
  }

  return (
    <Card rows>
      <ToggleRow
        icon="car-outline"
        label={t("wayHome.own")}
        hint={t("wayHome.ownHint")}
        value={isOn}
        onChange={change}
        style={switchRowInList}
      />
    </Card>
  );
}
