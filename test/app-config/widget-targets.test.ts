import { expect, it } from "vitest";
import { WIDGET_NAME } from "../../app/src/services/widget/widget-host";
import { prebuild } from "../support/prebuild";

it("gives both native projects the widget under the name by which the app draws it", { timeout: 300_000 }, async () => {
  const read = await prebuild("app");

  const manifest = await read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toMatch(new RegExp(`<receiver android:name="[\\w.]*widget\\.${WIDGET_NAME}"`));
  expect(manifest).toContain("android.appwidget.action.APPWIDGET_UPDATE");
  expect(manifest).toContain('android:scheme="gratweg"');
  const provider = await read(`android/app/src/main/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`);
  expect(provider).toContain('android:updatePeriodMillis="1800000"');

  expect(await read("ios/Gratweg.xcodeproj/project.pbxproj")).toContain("com.apple.product-type.app-extension");
  expect(await read(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain(
    ".systemSmall, .systemMedium, .systemLarge",
  );
  for (const target of ["Gratweg", "ExpoWidgetsTarget"]) {
    expect(await read(`ios/${target}/${target}.entitlements`)).toContain("group.app.gratweg");
  }
  expect(await read("ios/Gratweg/Info.plist")).toContain("BGTaskSchedulerPermittedIdentifiers");
});
