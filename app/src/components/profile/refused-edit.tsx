import { useStore } from "jotai";
import { type ReactElement, useState, useTransition } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type Edit, markEditAtom, removeEditAtom } from "@/atoms/offline/outbox-atom";
import { kindOf } from "@/atoms/offline/send-outbox";
import { SPACE } from "@/constants/layout";
import { useSnackbar } from "@/hooks/useSnackbar";
import { Button } from "../buttons/button";
import { IconButton } from "../buttons/icon-button";
import { Dialog } from "../dialog/dialog";
import { ListRow } from "../display/list-row";
import { Row } from "../layout/row";

interface Props {
  edit: Edit;
}

export function RefusedEdit({ edit }: Props): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const { showError } = useSnackbar();
  const store = useStore();
  const [isDiscarding, setDiscarding] = useState(false);
  const [isRescuing, startRescuing] = useTransition();
  const kind = kindOf(edit);
  const title = kind?.describe(edit.input) ?? edit.kind;
  const rescue = kind?.rescue?.(edit.input, store);
  const remove = (): Promise<void> => store.set(removeEditAtom, edit);
  const retry = (): void => void store.set(markEditAtom, edit, undefined).catch(showError);

  return (
    <View>
      <ListRow
        danger
        icon="cloud-alert"
        title={title}
        subtitle={edit.refusal}
        action={
          <Row gap={0}>
            {!rescue && <IconButton icon="refresh" label={t("common:retry")} onPress={retry} />}
            <IconButton icon="trash-can-outline" label={t("refused.discard")} onPress={() => setDiscarding(true)} />
          </Row>
        }
      />
      {rescue && (
        <View style={styles.rescue}>
          <Button
            kind="secondary"
            label={rescue.label}
            busy={isRescuing}
            onPress={() => startRescuing(() => rescue.run().then(remove).catch(showError))}
          />
        </View>
      )}
      {isDiscarding && (
        <Dialog
          title={title}
          message={t("refused.warning")}
          onDismiss={() => setDiscarding(false)}
          confirm={{ kind: "danger", label: t("refused.discard"), onPress: () => void remove().catch(showError) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rescue: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg } });
