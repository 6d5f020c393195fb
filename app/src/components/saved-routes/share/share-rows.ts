import type { FunctionComponent } from "react";
import { SendToWatchRow } from "@/components/watch/send-row";
import type { NamedPlanProps, RouteProps } from "../route-props";
import { GpxRow } from "./gpx-row";
import { COURSE_ROWS } from "@/components/guidance/share/course-rows";

/** The files that a route can be written to. */
export const FILE_ROWS: FunctionComponent<NamedPlanProps>[] = [GpxRow, ...COURSE_ROWS];

/** The ways to get a route into another app or device. Each is a `ListRow`. */
export const SHARE_ROWS: FunctionComponent<RouteProps>[] = [SendToWatchRow, ...FILE_ROWS];
