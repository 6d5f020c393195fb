import type { ComponentType } from "react";
import { AwakeButton } from "../map/awake-button";
import { CourseLine } from "../map/course-line";
import { MuteButton } from "../map/mute-button";
import { PointerLine } from "../map/pointer-line";
import { WalkedLine } from "../map/walked-line";
import { JunctionsNotice } from "../panel/junctions-notice";
import { LocationNotice } from "../panel/location-notice";
import { StorageNotice } from "../panel/storage-notice";
import type { TourProps } from "../tour-props";
import { MarginNotice } from "@/components/tour-check/margin-notice";
import { LiveButton } from "@/components/live/share/live-button";
import { LiveNotice } from "@/components/live/share/live-notice";

// Each part renders at every fix, and renders null when it has nothing to show.

/** Above the figures, which a small screen has no room to push further down. */
export const TOUR_FAULTS: ComponentType<TourProps>[] = [LocationNotice, StorageNotice];

/** Under the figures. Each costs map. */
export const TOUR_NOTICES: ComponentType<TourProps>[] = [MarginNotice, JunctionsNotice, LiveNotice];

/** `MapButton`s under the compass. */
export const TOUR_CONTROLS: ComponentType<TourProps>[] = [MuteButton, AwakeButton, LiveButton];

export const TOUR_OVERLAYS: ComponentType<TourProps>[] = [CourseLine, WalkedLine, PointerLine];
