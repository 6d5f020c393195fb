import type { ComponentType } from "react";
import { ImportStatus } from "../import/import-status";
import { ImportButton } from "./import-button";

/** In the header. */
export const FEED_ACTIONS: ComponentType[] = [ImportButton];

/** Above the activities. Each renders null when it has nothing to say. */
export const FEED_NOTICES: ComponentType[] = [ImportStatus];
