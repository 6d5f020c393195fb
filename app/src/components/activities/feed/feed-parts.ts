import type { ComponentType } from "react";
import { ImportStatus } from "../import/import-status";
import { ImportButton } from "./import-button";
import { RecordButton } from "@/components/guidance/start/record-button";
import { WaitingRecordings } from "@/components/guidance/waiting-recordings";
import { LiveNotice } from "@/components/live/share/live-notice";

/** In the header. */
export const FEED_ACTIONS: ComponentType[] = [RecordButton, ImportButton];

/** Above the activities. Each renders null when it has nothing to say. */
export const FEED_NOTICES: ComponentType[] = [ImportStatus, WaitingRecordings, LiveNotice];
