import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type Edit, markEditAtom, outboxAtom, removeEditAtom } from "@/atoms/offline/outbox-atom";
import { kindOf } from "@/atoms/offline/send-outbox";
import { useSnackbar } from "@/hooks/useSnackbar";
import { IconButton } from "../buttons/icon-button";
import { Dialog } from "../dialog/dialog";
import { ListRow } from "../display/list-row";
import { Card } from "../layout/card";
import { Row } from "../layout/row";
import { Section } from "../layout/section";

const titleOf = (edit: Edit): string => kindOf(edit)?.describe(edit.input) ?? edit.kind;

export function RefusedEdits(): ReactElement | null {
  const { t } = useTranslation(["profile", "common"]);
  const { showError } = useSnackbar();
  const refused = useAtomValue(outboxAtom).filter(({ refusal }) => refusal !== undefined);
  const mark = useSetAtom(markEditAtom);
  const remove = useSetAtom(removeEditAtom);
  const [discarding, setDiscarding] = useState<Edit | null>(null);
  if (refused.length === 0) return null;

  return (
    <Section title={t("refused.title")}>
      <Card rows>
        {refused.map((edit) => (
          <ListRow
            key={edit.key}
            danger
            icon="cloud-alert"
            title={titleOf(edit)}
            subtitle={edit.refusal}
            action={
              <Row gap={0}>
                <IconButton
                  icon="refresh"
                  label={t("common:retry")}
                  onPress={() => void mark(edit, undefined).catch(showError)}
                />
                <IconButton icon="trash-can-outline" label={t("refused.discard")} onPress={() => setDiscarding(edit)} />
              </Row>
            }
          />
        ))}
      </Card>
      {discarding && (
        <Dialog
          title={titleOf(discarding)}
          message={t("refused.warning")}
          onDismiss={() => setDiscarding(null)}
          confirm={{
            kind: "danger",
            label: t("refused.discard"),
            onPress: () => void remove(discarding).then(() => setDiscarding(null), showError),
          }}
        />
      )}
    </Section>
  );
}
