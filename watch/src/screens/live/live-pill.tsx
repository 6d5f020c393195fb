import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLiveShare } from "@/hooks/live/useLiveShare";
import { useScreens } from "../../hooks/useScreens";
import { Pill } from "../../kit/pill";

export function LivePill(): ReactElement {
  const { t } = useTranslation("live", { keyPrefix: "share" });
  const { open } = useScreens();
  const { link } = useLiveShare();
  return (
    <Pill
      icon="access-point"
      kind={link ? "primary" : "plain"}
      label={t(link ? "isOn" : "open")}
      onPress={() => open({ name: "live" })}
    />
  );
}
