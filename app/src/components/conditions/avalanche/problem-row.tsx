import { ASPECTS, type AvalancheProblem } from "@gratweg/core/contract/avalanche";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { AspectRose } from "./aspect-rose";

interface Props {
  problem: AvalancheProblem;
}

export function ProblemRow({ problem }: Props): ReactElement {
  const { t } = useTranslation(["conditions", "panorama"]);
  const words = useConditionWords();
  const { type, aspects } = problem;
  const facing = aspects.map((aspect) => t(`panorama:compass.${aspect}`)).join(", ");
  return (
    <ListRow
      title={t(`problem.${type}`)}
      subtitle={words.scope(problem)}
      value={aspects.length > 0 && <AspectRose aspects={aspects} />}
    >
      {aspects.length > 0 && (
        <Text variant="bodySmall" muted>
          {aspects.length === ASPECTS.length ? t("scope.allAspects") : t("scope.aspects", { facing })}
        </Text>
      )}
    </ListRow>
  );
}
