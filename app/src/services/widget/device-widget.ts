import type { WidgetHost } from "./widget-host";

/** A browser has no home screen. */
export const deviceWidget: WidgetHost | undefined = undefined;
