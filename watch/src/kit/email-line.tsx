import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Row } from "@/components/layout/row";
import { Line } from "./line";

/** Breaks at the @ where one line is too short. */
export function EmailLine({ email }: { email: string }): ReactElement {
  return (
    <Row wrap gap={0} style={styles.row}>
      {email.split(/(?=@)/).map((part) => (
        <Line key={part}>{part}</Line>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: "center" } });
