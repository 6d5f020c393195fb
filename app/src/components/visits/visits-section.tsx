import type { SummitVisit } from "@gratweg/core/contract/visits";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import type { PlaceProps } from "@/components/places/detail/place-props";
import { useRequireAccount } from "@/hooks/account/useRequireAccount";
import { useFormat } from "@/hooks/useFormat";
import type { Summit } from "@/hooks/visits/useVisitChanges";
import { useVisits } from "@/hooks/visits/useVisits";
import { VisitDialog } from "./visit-dialog";

export function VisitsSection({ place: { id, type, name, ele } }: PlaceProps): ReactElement | null {
  const { t } = useTranslation("tours");
  const format = useFormat();
  const requireAccount = useRequireAccount();
  const visits = useVisits().visits.filter(({ placeId }) => placeId === id);
  const [subject, setSubject] = useState<SummitVisit | Summit | null>(null);
  if (type !== "summit") return null;

  return (
    <Section title={t("log.title")}>
      <Card rows>
        <ListRow
          icon="flag-plus-outline"
          title={t("log.add")}
          chevron={false}
          onPress={() => requireAccount(t("log.signIn"), () => setSubject({ placeId: id, name, ele }))}
        />
        {visits.map((visit) => (
          <ListRow
            key={visit.id}
            icon="flag-variant"
            title={format.date(visit.date)}
            subtitle={visit.note}
            onPress={() => setSubject(visit)}
          />
        ))}
      </Card>
      {subject && <VisitDialog subject={subject} onDismiss={() => setSubject(null)} />}
    </Section>
  );
}
