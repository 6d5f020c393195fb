import { profileSchema, type Profile } from "@gratweg/core/contract/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { RADIUS } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { PROFILE_ICONS } from "./route-icons";

interface Props {
  value: Profile;
  onChange: (profile: Profile) => void;
}

export function ProfilePicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={t("profile.label")} gap={0}>
      {profileSchema.options.map((profile) => {
        const selected = profile === value;
        const ink = selected ? colors.onPrimary : colors.onSurfaceVariant;
        return (
          <Tappable
            key={profile}
            role="radio"
            aria-checked={selected}
            aria-label={t(`profile.${profile}`)}
            onPress={() => !selected && onChange(profile)}
            style={[styles.choice, selected && { backgroundColor: colors.primary }]}
          >
            <Icon name={PROFILE_ICONS[profile]} size={20} color={ink} />
            <Text variant="labelSmall" color={ink} numberOfLines={1} maxFontSizeMultiplier={FONT_SCALE.tight}>
              {t(`profile.${profile}`)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, alignItems: "center", borderRadius: RADIUS } });
