import type { Service } from "@gratweg/core/contract/transit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";

export function BookingBadge({ booking }: Pick<Service, "booking">): ReactElement | null {
  const { t } = useTranslation("transit");
  const icon = booking === "bookAhead" ? "phone-outline" : "hand-back-right-outline";
  return booking && <Badge tone="caution" icon={icon} label={t(`booking.${booking}`)} />;
}
