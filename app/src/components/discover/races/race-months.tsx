import type { Race } from "@gratweg/core/contract/discover";
import type { ReactElement } from "react";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { useFormat } from "@/hooks/useFormat";
import { RaceRow } from "./race-row";

interface Props {
  races: readonly Race[];
}

const monthOf = ({ date }: Race): string => `${date.slice(0, -2)}01`;

export function RaceMonths({ races }: Props): ReactElement[] {
  const format = useFormat();
  return [...new Set(races.map(monthOf))].map((month) => (
    <Section key={month} title={format.month(month)}>
      <Card rows>{races.map((race) => monthOf(race) === month && <RaceRow key={race.id} race={race} />)}</Card>
    </Section>
  ));
}
