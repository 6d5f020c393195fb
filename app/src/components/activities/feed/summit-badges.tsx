import { highestSummits } from "@gratweg/core/activities/names";
import type { PassedSummit } from "@gratweg/core/contract/activities";
import type { ReactElement } from "react";
import { Badge } from "@/components/display/badge";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  summits: PassedSummit[];
}

export function SummitBadges({ summits }: Props): ReactElement | null {
  const format = useFormat();
  if (summits.length === 0) return null;
  const named = highestSummits(summits);
  return (
    <Row wrap gap={SPACE.xs}>
      {named.map(({ id, name, ele }, rank) => (
        <Badge
          key={id}
          tone="good"
          icon="image-filter-hdr"
          label={ele === null || rank > 0 ? name : `${name} ${format.height(ele)}`}
        />
      ))}
      {summits.length > named.length && <Badge tone="good" label={`+${summits.length - named.length}`} />}
    </Row>
  );
}
