import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { Line } from "./line";
import { Pill } from "./pill";

interface Props {
  title: string;
  message: string;
  kind: "primary" | "danger";
  onYes: () => void;
  onNo: () => void;
}

export function Question({ title, message, kind, onYes, onNo }: Props): ReactElement {
  const { t } = useTranslation("watch");
  return (
    <>
      <Line variant="titleSmall">{title}</Line>
      <Line muted>{message}</Line>
      <Row gap={SPACE.xs}>
        <Pill label={t("pair.no")} onPress={onNo} style={styles.answer} />
        <Pill label={t("pair.yes")} kind={kind} onPress={onYes} style={styles.answer} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1, marginTop: SPACE.xs } });
