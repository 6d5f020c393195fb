import type { Place } from "@gratweg/core/contract/places";
import { dialAddress } from "@gratweg/core/places/contact";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { useOpenAddress } from "@/hooks/useOpenAddress";

interface Props {
  place: Pick<Place, "phone" | "email" | "website">;
}

export function ContactSection({ place: { phone, email, website } }: Props): ReactElement | null {
  const { t } = useTranslation("places");
  const open = useOpenAddress();
  if (!phone && !email && !website) return null;

  return (
    <Section title={t("detail.contact")}>
      <Card rows>
        {phone && (
          <ListRow icon="phone-outline" title={phone} subtitle={t("detail.phone")} onPress={open(dialAddress(phone))} />
        )}
        {website && (
          <ListRow
            icon="web"
            title={website.split(/[/?#]/)[2]!}
            subtitle={t("detail.website")}
            onPress={open(website)}
          />
        )}
        {email && (
          <ListRow icon="email-outline" title={email} subtitle={t("detail.email")} onPress={open(`mailto:${email}`)} />
        )}
      </Card>
    </Section>
  );
}
