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
  const { t } = useTranslation("watch", { keyPrefix: "live" });
  const { showError } = useSnackbar();
  const { link, isBehind, isStopping, start, stop } = useLiveShare();
  const { mutate: toggle, isPending } = useMutation({
    mutationFn: link ? stop : start,
    onError: (error) => showError(error),
  });
  return (
    <Page title={t("title")}>
      {isStopping && <Plate tone="caution" title={t("stopping")} />}
      {link && isBehind && <Plate tone="caution" title={t("behind")} />}
      {link && <QrCode label={t("code")} text={link.url} />}
      <Line>{t(link ? "scan" : "about")}</Line>
      <Pill kind={link ? "danger" : "primary"} label={t(link ? "stop" : "start")} busy={isPending} onPress={toggle} />
    </Page>
  );
}
