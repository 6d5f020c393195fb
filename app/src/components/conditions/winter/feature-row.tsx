import { winterStatus } from "@gratweg/core/conditions/winter-status";
import type { WinterFeature } from "@gratweg/core/contract/winter";
import { WINTER_STROKES, winterLookOf } from "@gratweg/core/map/style/winter-strokes";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { IconPlate } from "@/components/places/icon-plate";
import { SPACE } from "@/constants/layout";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { SampleBadge } from "../sample-badge";

const ICONS = {
  piste: "ski",
  lift: "gondola",
  xc: "ski-cross-country",
  toboggan: "sledding",
  snowshoe: "snowshoeing",
} as const;
const STATUS_TONES = { open: "good", closed: "danger", unknown: "neutral" } as const;

interface Props {
  feature: WinterFeature;
  action: ReactNode;
}

export function FeatureRow({ feature, action }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const now = useNow();
  const { kind, name, ref, liftType, difficulty, isGroomed, isLit, lengthM, statusAt, isSampleStatus } = feature;
  const status = winterStatus(feature, now);
  const what = t(`winter.${liftType ?? (kind === "snowshoe" && isGroomed ? "walk" : kind)}`);
  const title = [ref, name].filter(Boolean).join(" ");
  const facts = [
    title && what,
    (difficulty || kind === "piste") && t(`difficulty.${difficulty ?? "unrated"}`),
    lengthM && format.distance(lengthM),
    isGroomed === false && t("winter.ungroomed"),
    isLit && t("winter.lit"),
  ];

  return (
    <ListRow
      icon={
        <IconPlate
          icon={ICONS[kind]}
          tone={{ fill: WINTER_STROKES[winterLookOf(feature, now)].color, text: "#FFFFFF" }}
        />
      }
      title={title || what}
      subtitle={facts.filter(Boolean).join(" · ")}
      action={action}
    >
      <Row wrap gap={6} style={{ marginTop: SPACE.xs }}>
        <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
        {isSampleStatus && <SampleBadge />}
        {statusAt && (
          <Text variant="bodySmall" muted>
            {t("status.reported", { time: clockOrDay(new Date(statusAt)) })}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
