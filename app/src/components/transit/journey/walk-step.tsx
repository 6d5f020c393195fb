import type { WalkLeg } from "@gratweg/core/contract/journeys";
import { minutesUntil } from "@gratweg/core/transit/board/read-board";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Tappable } from "@/components/buttons/tappable";
import { GradeBadge } from "@/components/display/grade-badge";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useFormat } from "@/hooks/useFormat";
import { Rail } from "./rail";

/** Less is a village's steps and footpaths. */
const WORTH_A_WORD_M = { height: 20, ungraded: 300 };

interface Props {
  walk: WalkLeg;
  onPress: () => void;
}

export function WalkStep({ walk, onPress }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const words = useTransitWords();
  const format = useFormat();
  const { distanceM, ascentM, descentM, maxGrade, isEstimate } = walk;
  const isUngraded = !isEstimate && walk.ungradedM >= WORTH_A_WORD_M.ungraded;
  const facts = [
    t("leg.walk", { time: words.minutes(minutesUntil(walk.arrive, walk.depart)) }),
    format.distance(distanceM),
    ascentM >= WORTH_A_WORD_M.height && `↑\u00a0${format.height(ascentM)}`,
    descentM >= WORTH_A_WORD_M.height && `↓\u00a0${format.height(descentM)}`,
    isEstimate && t("leg.estimated"),
  ];
  return (
    <Tappable onPress={() => onPress()}>
      <Rail above="walk" below="walk" time={<Icon name="walk" size={20} />}>
        <Row wrap gap={6}>
          <Text variant="bodySmall" muted>
            {facts.filter(Boolean).join(" · ")}
          </Text>
          {(isUngraded || (maxGrade && maxGrade !== "T1")) && <GradeBadge grade={maxGrade} atLeast={isUngraded} />}
        </Row>
      </Rail>
    </Tappable>
  );
}
