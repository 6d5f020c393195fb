import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { Card } from "../layout/card";
import { Row } from "../layout/row";
import { Skeleton } from "./skeleton";

interface Props {
  count?: number;
}

export function SkeletonRows({ count = 4 }: Props): ReactElement {
  return (
    <Card rows>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap={SPACE.md} style={styles.row}>
          <Skeleton width={36} height={36} />
          <View style={styles.lines}>
            <Skeleton width="65%" height={14} />
            <Skeleton width="40%" height={10} />
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACE.md }, lines: { flex: 1, gap: SPACE.sm } });
