import { useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isMutedAtom, keepsAwakeAtom, tourSessionAtom, tourViewAtom } from "@/atoms/guidance/tour-atom";
import type { TourProps } from "@/components/guidance/tour-props";
import { useScreens } from "../../hooks/useScreens";
import { Page } from "../../kit/page";
import { Pill } from "../../kit/pill";
import { LivePill } from "../live/live-pill";

export function ControlsPage({ tour }: TourProps): ReactElement {
  const { t } = useTranslation(["guidance", "watch"]);
  const { open } = useScreens();
  const session = useAtomValue(tourSessionAtom);
  const { trackingFault } = useAtomValue(tourViewAtom);
  const [isMuted, setMuted] = useAtom(isMutedAtom);
  const [keepsAwake, setKeepsAwake] = useAtom(keepsAwakeAtom);
  const resume = (): void => void session.resume();
  return (
    <Page title={t("watch:tour.controls")} hasBack={false}>
      {trackingFault && <Pill icon="crosshairs-gps" kind="danger" label={t("watch:face.locate")} onPress={resume} />}
      {tour.state.phase === "running" ? (
        <Pill icon="pause" label={t("controls.pause")} onPress={() => void session.pause()} />
      ) : (
        <Pill icon="play" kind="primary" label={t("controls.resume")} onPress={resume} />
      )}
      <Pill
        icon="flag-checkered"
        kind={tour.state.guidance.status === "arrived" ? "primary" : "plain"}
        label={t("controls.finish")}
        onPress={() => open({ name: "finish" })}
      />
      <LivePill />
      <Pill
        icon={isMuted ? "volume-off" : "volume-high"}
        label={t(isMuted ? "controls.unmute" : "controls.mute")}
        onPress={() => setMuted(!isMuted)}
      />
      <Pill
        icon="lightbulb-on-outline"
        label={t(keepsAwake ? "controls.allowSleep" : "controls.keepAwake")}
        onPress={() => setKeepsAwake(!keepsAwake)}
      />
      <Pill icon="dots-grid" label={t("watch:menu.title")} onPress={() => open({ name: "menu" })} />
    </Page>
  );
}
