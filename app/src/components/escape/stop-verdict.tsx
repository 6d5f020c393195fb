import type { StopService } from "@gratweg/core/escape/stop-service";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { StatusLine } from "@/components/places/status-line";
import { BookingBadge } from "@/components/transit/booking-badge";
import { LineBadge } from "@/components/transit/line-badge";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useNow } from "@/hooks/useNow";
import { dotted } from "@/utils/tour-check/finding-line";

interface Props {
  service: StopService;
}

export function StopVerdict({ service }: Props): ReactElement {
  const { t } = useTranslation("escape", { keyPrefix: "stop" });
  const now = useNow();
  const words = useTransitWords();
  const at = (time: string): { time: string } => ({ time: words.dayAndClock(time, now) });

  if (service.state === "unknown") return <StatusLine verdict="unknown" label={t("unknown")} />;
  if (service.state === "unserved") {
    return (
      <StatusLine
        verdict="red"
        label={t("unserved")}
        note={service.next ? t("next", at(service.next.time)) : undefined}
      />
    );
  }
  const { next, lastAt, leadsHome } = service;
  const isLast = next.time === lastAt;
  const last = t(isLast ? "isLast" : "last", at(lastAt));
  return (
    <>
      <StatusLine
        verdict={isLast || leadsHome === false ? "amber" : "green"}
        label={t(next.isApproximate ? "leavesAbout" : "leaves", at(next.time))}
        note={
          leadsHome
            ? t(isLast ? "isLastHome" : "lastHome", at(lastAt))
            : dotted(last, leadsHome === false && t("notHome"))
        }
      />
      <Row wrap>
        <LineBadge service={next} />
        <Text>{t("towards", { headsign: next.headsign })}</Text>
        <BookingBadge booking={next.booking} />
      </Row>
    </>
  );
}
