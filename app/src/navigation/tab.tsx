import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { Icon, type IconName } from "@/components/display/icon";

interface Tab<Screen> {
  screen: Screen;
  linking: { path: string };
  options: BottomTabNavigationOptions;
}

export function tab<Screen>(screen: Screen, path: string, icon: IconName, focusedIcon = icon): Tab<Screen> {
  return {
    screen,
    linking: { path },
    options: {
      tabBarIcon: ({ focused, color }) => <Icon name={focused ? focusedIcon : icon} size={24} color={color} />,
    },
  };
}
