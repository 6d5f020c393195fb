import { registerWidgetTaskHandler, requestPinWidget, requestWidgetUpdate } from "react-native-android-widget";
import { widgetFace } from "@/utils/widget/widget-face";
import { androidLayout } from "./android-layout";
import { WIDGET_NAME, type WidgetHost } from "./widget-host";

export const deviceWidget: WidgetHost = {
  onWake(refresh) {
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction !== "WIDGET_DELETED") await refresh();
    });
  },
  show(content, now) {
    const face = widgetFace(content, now);
    return requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ height }) => ({
        light: androidLayout(face, face.light, height),
        dark: androidLayout(face, face.dark, height),
      }),
    });
  },
  pin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
};
