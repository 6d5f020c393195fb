import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/display/icon";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { dotted, type FindingLine } from "@/utils/tour-check/finding-line";

interface Props {
  icon: IconName | ReactElement;
  line: FindingLine;
  onPress?: () => void;
}

export function CheckRow({ line: { title, reason, basis, doubt }, ...row }: Props): ReactElement {
  const { t } = useTranslation("check");
  const source = dotted(basis, doubt && t(`doubt.${doubt}`));
  return (
    <ListRow {...row} title={title} subtitle={reason}>
      {source ? (
        <Text variant="labelSmall" muted>
          {source}
        </Text>
      ) : null}
    </ListRow>
  );
}
