import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { type ReactElement, useMemo } from "react";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import { RootStack } from "./root-stack";

const StaticNavigation = createStaticNavigation(RootStack);

export function Navigation(): ReactElement {
  const { api } = useServices();
  const { dark, colors } = useTheme();

  // One path serves both `https://server/app/…` and `gratweg://app/…`.
  const linking = useMemo(
    () => ({ enabled: true, prefixes: [createURL("/"), api.baseUrl], config: { path: "app" } }),
    [api.baseUrl],
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [dark, colors],
  );

  return <StaticNavigation linking={linking} theme={theme} documentTitle={{ enabled: false }} />;
}
