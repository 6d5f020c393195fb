import { useKeepAwake } from "expo-keep-awake";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { keepsAwakeAtom } from "@/atoms/guidance/tour-atom";
import { MapButton } from "@/components/buttons/map-button";
import { useSnackbar } from "@/hooks/useSnackbar";

export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function AwakeButton(): ReactElement {
  const { t } = useTranslation("guidance");
  const snackbar = useSnackbar();
  const [keepsAwake, setKeepsAwake] = useAtom(keepsAwakeAtom);

  function toggle(): void {
    setKeepsAwake(!keepsAwake);
    if (!keepsAwake) snackbar.show(t("controls.awake"));
  }

  return (
    <>
      {keepsAwake && <KeepAwake />}
      <MapButton
        icon="lightbulb-on-outline"
        active={keepsAwake}
        label={t(keepsAwake ? "controls.allowSleep" : "controls.keepAwake")}
        onPress={toggle}
      />
    </>
  );
}
