import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isMutedAtom } from "@/atoms/guidance/tour-atom";
import { MapButton } from "@/components/buttons/map-button";
import { useTheme } from "@/hooks/useTheme";
import type { TourProps } from "../tour-props";

export function MuteButton({ tour }: TourProps): ReactElement | null {
  const { t } = useTranslation("guidance");
  const { colors } = useTheme();
  const [isMuted, setMuted] = useAtom(isMutedAtom);
  if (!tour.course) return null;
  return (
    <MapButton
      icon={isMuted ? "volume-off" : "volume-high"}
      color={isMuted ? colors.error : undefined}
      label={t(isMuted ? "controls.unmute" : "controls.mute")}
      onPress={() => setMuted(!isMuted)}
    />
  );
}
