import { HIDDEN_END_M } from "@gratweg/core/activities/hidden-ends";
import { LIVE_HOURS } from "@gratweg/core/contract/live";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Dialog } from "@/components/dialog/dialog";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { CallStatus } from "@/components/status/call-status";
import { Notice } from "@/components/status/notice";
import { useRequireAccount } from "@/hooks/account/useRequireAccount";
import { useLiveShare } from "@/hooks/live/useLiveShare";
import { useFormat } from "@/hooks/useFormat";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";

interface Props {
  onClose: () => void;
}

export function ShareDialog({ onClose }: Props): ReactElement {
  const { t } = useTranslation("live");
  const { sharing } = useServices();
  const format = useFormat();
  const snackbar = useSnackbar();
  const requireAccount = useRequireAccount();
  const { link, start, stop } = useLiveShare();
  const starting = useMutation({ mutationFn: start });
  const sending = useMutation({ mutationFn: (url: string) => sharing.shareLink({ url, title: t("share.subject") }) });
  const begin = (): void => requireAccount(t("share.signIn"), () => starting.mutate());

  function end(): void {
    onClose();
    stop().catch(snackbar.showError);
  }

  if (!link) {
    return (
      <Dialog
        title={t("share.open")}
        message={t("share.what")}
        confirm={{ label: t("share.start"), busy: starting.isPending, onPress: begin }}
        onDismiss={onClose}
      >
        <Text muted>{t("share.limits", { distance: format.distance(HIDDEN_END_M), hours: LIVE_HOURS })}</Text>
        <CallStatus call={starting} onRetry={begin} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t("share.isOn")}
      message={t("share.until", { time: format.dayAndClock(link.expiresAt) })}
      onDismiss={onClose}
    >
      <Card role="group" aria-label={t("share.link")}>
        <Text variant="bodySmall" selectable>
          {link.url}
        </Text>
      </Card>
      {sending.data === "copied" && <Notice tone="good" message={t("share.copied")} />}
      {sending.isError && <CallStatus call={sending} onRetry={() => sending.mutate(link.url)} />}
      <Button label={t("share.send")} icon="share-variant" onPress={() => sending.mutate(link.url)} />
      <Button label={t("share.stop")} icon="access-point-off" kind="secondary" onPress={end} />
    </Dialog>
  );
}
