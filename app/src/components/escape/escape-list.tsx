import type { Escape } from "@gratweg/core/escape/find-escapes";
import type { ReactElement } from "react";
import type { TourProps } from "@/components/guidance/tour-props";
import { Section } from "@/components/layout/section";
import { ArrivalVerdict } from "@/components/places/arrival-verdict";
import { iconOfPlace } from "@/components/places/place-icon";
import { VEHICLE_ICONS } from "@/components/transit/line-badge";
import { usePlaceWords } from "@/hooks/places/usePlaceWords";
import { StopVerdict } from "./stop-verdict";
import { WayCard } from "./way-card";

interface Props extends TourProps {
  title: string;
  escapes: Escape[];
  /** The first of them is. */
  isRecommended?: boolean;
}

export function EscapeList({ tour, title, escapes, isRecommended = false }: Props): ReactElement | null {
  const words = usePlaceWords();
  if (escapes.length === 0) return null;
  return (
    <Section title={title}>
      {escapes.map((way, index) => {
        const card = { tour, way, isRecommended: isRecommended && index === 0 };
        return way.kind === "hut" ? (
          <WayCard key={way.hut.id} {...card} icon={iconOfPlace(way.hut)} title={words.title(way.hut)}>
            <ArrivalVerdict reach={way.reach} />
          </WayCard>
        ) : (
          <WayCard
            key={way.stop.id}
            {...card}
            icon={VEHICLE_ICONS[way.stop.vehicles[0] ?? "bus"]}
            title={way.stop.name}
          >
            <StopVerdict service={way.service} />
          </WayCard>
        );
      })}
    </Section>
  );
}
