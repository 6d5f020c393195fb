import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLiveShare } from "@/hooks/live/useLiveShare";
import { useSnackbar } from "@/hooks/useSnackbar";
import { Line } from "../../kit/line";
import { Page } from "../../kit/page";
import { Pill } from "../../kit/pill";
import { Plate } from "../../kit/plate";
import { QrCode } from "./qr-code";

/** A watch has no share sheet, so it hands over the link as a QR code. */
export function LiveScreen(): ReactElement {
  const { t } = useTranslation(["live", "watch"]);
  const { showError } = useSnackbar();
  const { link, isBehind, isStopping, start, stop } = useLiveShare();
  const { mutate: toggle, isPending } = useMutation({
    mutationFn: link ? stop : start,
    onError: (error) => showError(error),
  });
  return (
    <Page title={t("share.open")}>
      {isStopping && <Plate tone="caution" title={t("share.isStopping")} />}
      {link && isBehind && <Plate tone="caution" title={t("share.isBehind")} />}
      {link ? <QrCode label={t("watch:live.code")} text={link.url} /> : <Line>{t("watch:live.about")}</Line>}
      <Pill
        kind={link ? "danger" : "primary"}
        label={t(link ? "share.stop" : "share.start")}
        busy={isPending}
        onPress={toggle}
      />
      {link && <Line>{t("watch:live.scan")}</Line>}
    </Page>
  );
}
