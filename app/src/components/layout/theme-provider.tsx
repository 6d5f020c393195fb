import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { usePreferences } from "@/hooks/usePreferences";

interface Props {
  children: ReactNode;
}

export function ThemeProvider({ children }: Props): ReactElement {
  const systemScheme = useColorScheme();
  const chosen = usePreferences().theme;
  const theme = (chosen === "system" ? systemScheme : chosen) === "dark" ? DARK_THEME : LIGHT_THEME;

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
