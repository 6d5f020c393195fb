import { glanceChanges } from "@gratweg/core/transit/board/glance";
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { createWidget, type WidgetTimelineEntry } from "expo-widgets";
import { widgetFace, type WidgetContent, type WidgetFace } from "@/utils/widget/widget-face";
import { iosLayout } from "./ios-layout";
import { WIDGET_NAME, type WidgetHost } from "./widget-host";

const TASK = "renew-widget";
const RENEW_AFTER_MIN = 60;
/** WidgetKit draws every entry at once, in a process with little memory. */
const MAX_CHANGES = 150;

const widget = createWidget<Partial<WidgetFace>>(WIDGET_NAME, iosLayout);

/** The last entry stays for good, so it says that the departures are out of date. */
function timelineOf(content: WidgetContent, now: Date): WidgetTimelineEntry<WidgetFace>[] {
  const board = content.point && content.fetched?.board;
  const changes = board ? glanceChanges(board, now) : [];
  return [now, ...changes.slice(0, MAX_CHANGES)].map((date, index) => ({
    date,
    props: widgetFace(content, index === MAX_CHANGES ? changes.at(-1)! : date),
  }));
}

export const deviceWidget: WidgetHost = {
  countsDown: true,
  onWake(refresh) {
    defineTask(TASK, () =>
      refresh().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  async show(content, now) {
    widget.updateTimeline(timelineOf(content, now));
    await (content.point ? registerTaskAsync(TASK, { minimumInterval: RENEW_AFTER_MIN }) : unregisterTaskAsync(TASK));
  },
};
