import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { useOfflineWords } from "@/hooks/offline/useOfflineWords";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  query: { dataUpdatedAt: number; error?: unknown };
}

/** Stands beside live data, and shows only while that cannot be refreshed. */
export function OfflineLabel({ query: { dataUpdatedAt, error } }: Props): ReactElement | null {
  const offlineWords = useOfflineWords();
  const isOnline = useIsConnected();
  if (dataUpdatedAt === 0 || (isOnline && !error)) return null;

  const [label, date] = offlineWords(dataUpdatedAt);
  return (
    <View role="status" style={styles.label}>
      <Icon name="cloud-off-outline" size={16} />
      <View style={styles.texts}>
        <Text variant="labelMedium" muted>
          {label}
        </Text>
        {date && (
          <Text variant="bodySmall" muted>
            {date}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: "row", gap: 6 }, texts: { flexShrink: 1 } });
