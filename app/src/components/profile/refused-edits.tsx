import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { outboxAtom } from "@/atoms/offline/outbox-atom";
import { Card } from "../layout/card";
import { Section } from "../layout/section";
import { RefusedEdit } from "./refused-edit";

export function RefusedEdits(): ReactElement | null {
  const { t } = useTranslation("profile");
  const refused = useAtomValue(outboxAtom).filter(({ refusal }) => refusal !== undefined);
  if (refused.length === 0) return null;

  return (
    <Section title={t("refused.title")}>
      <Card rows>
        {refused.map((edit) => (
          <RefusedEdit key={edit.key} edit={edit} />
        ))}
      </Card>
    </Section>
  );
}
