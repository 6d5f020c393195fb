import type { WidgetContent } from "@/utils/widget/widget-face";

export const WIDGET_NAME = "Departures";

/** A phone's home screen. */
export interface WidgetHost {
  /** It moves on by itself, and the system rations how often it may be told anything new. */
  countsDown?: boolean;
  /** Called once as the bundle loads, since the system may start the app for the widget alone. */
  onWake(refresh: () => Promise<void>): void;
  show(content: WidgetContent, now: Date): Promise<void>;
  /** Asks the launcher to add the widget. False where it cannot. */
  pin?(): Promise<boolean>;
}
