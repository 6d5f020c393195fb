const { transform } = require("jest-expo/jest-preset");

// Jest must compile these, which are published as ES modules or as source.
const UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@maplibre",
  "@gorhom",
  "@hookform",
  "@formatjs",
  "@noble",
  "uuid",
  "geolib",
  "d3-array",
  "internmap",
  "flatbush",
  "flatqueue",
  "kdbush",
  "pbf",
  "suncalc",
];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src"],
  maxWorkers: "100%",
  testMatch: ["**/*.test.ts?(x)"],
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/src/test/setup.ts"],
  transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join("|")}))`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  // React Native loads its parts on first use, and the first run compiles them inside a test.
  testTimeout: 120_000,
};
