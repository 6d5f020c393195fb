import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { IconButton } from "../buttons/icon-button";
import { Icon } from "../display/icon";
import { InputBox, type Props as InputProps } from "./input-box";

interface Props extends InputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCorrect={false}
      before={
        <View style={styles.icon}>
          <Icon name="magnify" />
        </View>
      }
      after={input.value ? <IconButton icon="close" label={t("clear")} onPress={() => input.onChangeText("")} /> : null}
      {...input}
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: SPACE.md, marginRight: -SPACE.xs } });
