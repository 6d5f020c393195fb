import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MapButton } from "@/components/buttons/map-button";
import { useLiveShare } from "@/hooks/live/useLiveShare";
import { ShareDialog } from "./share-dialog";

export function LiveButton(): ReactElement {
  const { t } = useTranslation("live");
  const { link } = useLiveShare();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <MapButton
        icon="access-point"
        label={t(link ? "share.isOn" : "share.open")}
        active={link !== null}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShareDialog onClose={() => setOpen(false)} />}
    </>
  );
}
