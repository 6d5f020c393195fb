import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { dotted } from "@/utils/tour-check/finding-line";
import type { CheckProps } from "./check-props";
import { LEVEL_LOOK } from "./level-look";

interface Props extends CheckProps {
  isOpen: boolean;
  onPress: () => void;
}

/** The one worst thing and the turn-back time. */
export function CheckGist({ check, wordsOf, turnBacks: [turnBack], isOpen, onPress }: Props): ReactElement {
  const { t } = useTranslation("check");
  const { findings, days, isPending } = check;
  const warnings = findings.filter(({ level }) => level === "danger" || level === "caution");
  const unknown = new Set(findings.flatMap(({ level, topic }) => (level === "unknown" ? t(`topics.${topic}`) : [])));
  const worst = warnings[0] && wordsOf(warnings[0], days);
  const { tone, icon } = LEVEL_LOOK[findings[0]!.level];
  const { fill, text } = useTheme().tones[tone];
  const otherwise = unknown.size > 0 ? t("unknownList", { list: [...unknown].join(", ") }) : t("noWarnings");
  const doubt = worst?.doubt ?? turnBack?.doubt;

  return (
    <Tappable
      aria-expanded={isOpen}
      aria-busy={isPending}
      onPress={onPress}
      style={[styles.gist, { backgroundColor: fill }]}
    >
      <Row gap={6}>
        <Icon name={icon} size={18} color={text} />
        <Text variant="titleSmall" color={text} style={styles.text}>
          {isOpen ? t("title") : (worst?.title ?? (isPending ? t("title") : otherwise))}
        </Text>
        {!isOpen && (
          <Text variant="labelSmall" color={text}>
            {dotted(doubt && t(`doubt.${doubt}`), warnings.length > 1 && t("more", { total: warnings.length - 1 }))}
          </Text>
        )}
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={20} color={text} />
      </Row>
      {!isOpen && (
        <Row gap={6}>
          <Icon name="timer-sand" size={18} color={text} />
          <Text variant="bodySmall" color={text} style={styles.text}>
            {isPending ? t("checking") : turnBack?.title}
          </Text>
        </Row>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  gist: { flexGrow: 1, paddingLeft: SPACE.sm, paddingRight: SPACE.xs, paddingVertical: 5, borderRadius: RADIUS },
  text: { flex: 1 },
});
