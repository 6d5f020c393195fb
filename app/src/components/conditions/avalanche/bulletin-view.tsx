import { dangerAt } from "@gratweg/core/conditions/avalanche";
import type { Bulletin } from "@gratweg/core/contract/avalanche";
import { max } from "date-fns/max";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { Section } from "@/components/layout/section";
import { DataSource } from "@/components/profile/about/data-source";
import { Notice } from "@/components/status/notice";
import { SPACE } from "@/constants/layout";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { LevelPlate } from "./level-plate";
import { ProblemRow } from "./problem-row";

interface Props {
  name: string;
  bulletin: Bulletin;
}

export function BulletinView({ name, bulletin }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const words = useConditionWords();
  const now = useNow();
  const { ratings, problems, headline, snowpack, outlook, publisher, issuedAt, website, isSample } = bulletin;
  const danger = dangerAt([bulletin], max([now, bulletin.validFrom]));
  const isExpired = danger.status === "expired";
  // The Swiss bulletins give their assessment with each problem, often the same one twice.
  const assessment = [...new Set([bulletin.assessment, ...problems.map(({ text }) => text)])]
    .filter(Boolean)
    .join("\n\n");
  const texts = { assessment, snowpack, outlook };

  return (
    <>
      {isSample && <Notice tone="caution" icon="flask-outline" message={t("bulletin.sample")} />}
      <Card>
        <Row gap={SPACE.md}>
          <LevelPlate level={danger.level} size={56} />
          <Figure
            label={name}
            value={danger.level ? t(`level.${danger.level}`) : words.danger(danger)}
            note={words.validity(bulletin, now)}
            style={{ flex: 1 }}
          />
        </Row>
        {isExpired && <Notice tone="neutral" message={t("bulletin.expired")} />}
        {headline && !isExpired ? <Text variant="titleSmall">{headline}</Text> : null}
      </Card>
      {ratings.length > 0 && (
        <Section title={t("bulletin.ratings")}>
          <Card rows>
            {[...ratings]
              .sort((a, b) => b.level - a.level)
              .map((rating, index) => (
                <ListRow
                  key={index}
                  icon={isExpired ? undefined : <LevelPlate level={rating.level} size={28} />}
                  title={`${rating.level} – ${t(`level.${rating.level}`)}`}
                  subtitle={words.scope(rating)}
                />
              ))}
          </Card>
        </Section>
      )}
      {problems.length > 0 && (
        <Section title={t("bulletin.problems")}>
          <Card rows>
            {problems.map((problem, index) => (
              <ProblemRow key={index} problem={problem} />
            ))}
          </Card>
        </Section>
      )}
      {(["assessment", "snowpack", "outlook"] as const)
        .filter((part) => texts[part])
        .map((part) => (
          <Section key={part} title={t(`bulletin.${part}`)}>
            <Card>
              <Text selectable>{texts[part]}</Text>
            </Card>
          </Section>
        ))}
      <Card rows>
        <DataSource
          icon="bullhorn-outline"
          title={publisher ?? t("bulletin.noPublisher")}
          credit={t("bulletin.issued", { time: format.dayAndClock(issuedAt) })}
          url={website ?? undefined}
        />
      </Card>
    </>
  );
}
