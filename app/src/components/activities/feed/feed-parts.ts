import type { ComponentType } from "react";
import { ImportStatus } from "../import/import-status";
import { ImportButton } from "./import-button";
import { RecordButton } from "@/components/guidance/start/record-button";
import { WaitingRecordings } from "@/components/guidance/waiting-recordings";

/** In the header. */
export const FEED_ACTIONS: ComponentType[] = [RecordButton, ImportButton];

/** Above the activities. Each renders null when it has nothing to say. */
export const FEED_NOTICES: ComponentType[] = [ImportStatus, WaitingRecordings];
