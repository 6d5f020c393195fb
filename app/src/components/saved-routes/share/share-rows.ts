import type { ComponentType } from "react";
import { SendToWatchRow } from "@/components/watch/send-row";
import type { RouteProps } from "../route-props";
import { GpxRow } from "./gpx-row";
import { COURSE_ROWS } from "@/components/guidance/share/course-rows";

/** The ways to get a route into another app or device. Each is a `ListRow`. */
export const SHARE_ROWS: ComponentType<RouteProps>[] = [SendToWatchRow, GpxRow, ...COURSE_ROWS];
