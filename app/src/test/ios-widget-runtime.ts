const BUNDLE = require.resolve("expo-widgets/package.json").replace("package.json", "bundle/");

/** As in expo-widgets' own Metro config. */
const STUBS = {
  expo: "expo-stub",
  "expo-modules-core": "expo-modules-core-stub",
  react: "react-stub",
  "react/jsx-runtime": "jsx-runtime-stub",
  "react/jsx-dev-runtime": "jsx-runtime-stub",
  "react-native": "react-native-stub",
};

/** The JavaScript side of the widget's process. It gives a layout's tree of SwiftUI views. */
export function startWidgetRuntime(layout: string) {
  jest.isolateModules(() => {
    for (const [name, stub] of Object.entries(STUBS)) jest.doMock(name, () => jest.requireActual(BUNDLE + stub));
    for (const name of ["react-native-worklets", "react-native-reanimated"]) jest.doMock(name, () => ({}));
    jest.requireActual(`${BUNDLE}index`);
  });
  for (const name of Object.keys(STUBS)) jest.dontMock(name);
  globalThis.__expoWidgetLayout = globalThis.eval(`(${layout})`);
  return globalThis.__expoWidgetRender;
}
