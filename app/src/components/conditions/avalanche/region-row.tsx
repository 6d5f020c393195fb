import type { Danger } from "@gratweg/core/conditions/avalanche";
import type { BulletinHead } from "@gratweg/core/contract/avalanche";
import type { ReactElement, ReactNode } from "react";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useNow } from "@/hooks/useNow";
import { LevelPlate } from "./level-plate";

interface Props {
  name: string;
  danger: Danger<BulletinHead>;
  action?: ReactNode;
  /** Offered where there is a bulletin. */
  onOpen: () => void;
}

export function RegionRow({ name, danger, action, onOpen }: Props): ReactElement {
  const words = useConditionWords();
  const now = useNow();
  const { level, bulletin } = danger;
  return (
    <ListRow
      icon={<LevelPlate level={level} />}
      title={name}
      subtitle={words.danger(danger)}
      action={action}
      chevron
      onPress={bulletin ? onOpen : undefined}
    >
      {bulletin && (
        <Text variant="bodySmall" muted>
          {words.validity(bulletin, now)}
        </Text>
      )}
    </ListRow>
  );
}
