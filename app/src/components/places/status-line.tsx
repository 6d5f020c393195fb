import type { Verdict } from "@gratweg/core/contract/places";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/display/badge";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { VERDICT_LOOK } from "./verdict-look";

interface Props {
  verdict: Verdict;
  label: string;
  note?: string;
  /** The mapper's or the hut list's own words. */
  comment?: string;
}

export function StatusLine({ verdict, label, note, comment }: Props): ReactElement {
  return (
    <View style={styles.status}>
      <Row wrap style={styles.line}>
        <Badge label={label} {...VERDICT_LOOK[verdict]} />
        {note ? (
          <Text variant="bodySmall" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </Row>
      {comment ? (
        <Text variant="bodySmall" muted>
          {comment}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACE.xs, marginTop: 2 },
  line: { rowGap: SPACE.xs },
  note: { flexShrink: 1 },
});
