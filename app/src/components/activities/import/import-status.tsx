import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { uploadsAtom } from "@/atoms/activities/uploads-atom";
import { Notice } from "@/components/status/notice";
import { SPACE } from "@/constants/layout";
import { isRunning, useImports } from "@/hooks/activities/useImports";
import { useTheme } from "@/hooks/useTheme";
import { describeError } from "@/utils/describe-error";

/** What is being sent or imported, and what could not be sent. */
export function ImportStatus(): ReactElement {
  const { t } = useTranslation(["activities", "common"]);
  const { colors, tones } = useTheme();
  const [uploads, upload] = useAtom(uploadsAtom);
  const running = useImports().filter(isRunning);
  const failed = uploads.filter(({ error }) => error);
  const sending = uploads.length - failed.length;
  const read = running.reduce((sum, { filesRead }) => sum + filesRead, 0);
  const found = running.reduce((sum, { filesFound }) => sum + Math.max(1, filesFound), 0);
  return (
    <>
      {failed[0] && (
        <Notice
          tone="danger"
          title={t("import.notSent", { count: failed.length, name: failed[0].file.name })}
          message={describeError(failed[0].error)}
          action={{ label: t("common:retry"), onPress: () => void upload(failed.map(({ file }) => file)) }}
        />
      )}
      {sending > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={t("import.sending", { count: sending })}
          message={t("import.sendingHint")}
        />
      )}
      {sending === 0 && found > 0 && (
        <Notice
          icon="tray-arrow-down"
          title={t("import.running", { read, count: found })}
          message={t("import.runningHint")}
        >
          <View
            role="progressbar"
            aria-label={t("import.title")}
            aria-valuenow={read}
            aria-valuemax={found}
            style={[styles.lane, { backgroundColor: colors.surface }]}
          >
            <View style={[styles.bar, { width: `${(100 * read) / found}%`, backgroundColor: tones.info.text }]} />
          </View>
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lane: { marginTop: SPACE.sm, borderRadius: 3, overflow: "hidden" },
  bar: { height: 6, minWidth: 6 },
});
