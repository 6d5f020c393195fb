import type { Journey } from "@gratweg/core/contract/journeys";
import { ridesOf } from "@gratweg/core/transit/journey/chosen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { LineBadge } from "@/components/transit/line-badge";
import { SPACE } from "@/constants/layout";

interface Props {
  journey: Journey;
}

/** A journey's lines, and its stop at the mountain. */
export function RidesLine({ journey }: Props): ReactElement {
  const { t } = useTranslation("carFree");
  const rides = ridesOf(journey);
  const call = journey.direction === "out" ? rides.at(-1)!.calls.at(-1)! : rides[0].calls[0]!;
  return (
    <Row wrap gap={SPACE.xs}>
      {rides.map((ride, index) => (
        <LineBadge key={index} service={ride} />
      ))}
      <Text variant="bodySmall">{t(journey.direction, { stop: call.name })}</Text>
    </Row>
  );
}
