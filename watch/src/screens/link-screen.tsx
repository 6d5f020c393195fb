import { LINK_CODE_LENGTH } from "@gratweg/core/contract/watch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLinking } from "../hooks/useLinking";
import { Line } from "../kit/line";
import { COLORS } from "../kit/look";
import { Page } from "../kit/page";
import { Question } from "../kit/question";
import { Waiting } from "../kit/waiting";

const HALF = LINK_CODE_LENGTH / 2;

export function LinkScreen(): ReactElement {
  const { t } = useTranslation("watch");
  return (
    <Page title={t("pair.title")} hasBack={false}>
      <LinkStep />
    </Page>
  );
}

function LinkStep(): ReactElement {
  const { t } = useTranslation("watch");
  const { query, accept, decline } = useLinking();
  if (!query.isSuccess) return <Waiting query={query} />;

  const { code, token, user } = query.data;
  // A stranger who read or guessed the code would otherwise receive this wearer's tours.
  if (user) {
    return (
      <Question
        title={t("pair.isYours")}
        message={user.email}
        kind="primary"
        onYes={() => accept(token, user)}
        onNo={() => decline(token)}
      />
    );
  }
  return (
    <>
      <View role="group" aria-label={t("link.code")}>
        <Line variant="headlineLarge" color={COLORS.accent} style={styles.code}>
          {`${code.slice(0, HALF)} ${code.slice(HALF)}`}
        </Line>
      </View>
      <Line>{t("pair.how")}</Line>
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
