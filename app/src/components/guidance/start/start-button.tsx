import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "@/components/buttons/button";
import type { StartableRoute } from "@/hooks/guidance/useStartTour";
import { StartFlow } from "./start-flow";

interface Props {
  route: StartableRoute;
  style?: StyleProp<ViewStyle>;
}

export function StartButton({ route, style }: Props): ReactElement {
  const { t } = useTranslation("guidance");
  return (
    <StartFlow plan={route}>
      {(start, isStarting) => (
        <Button
          icon="navigation-variant"
          label={t("start.label")}
          busy={isStarting}
          onPress={() => start(route)}
          style={style}
        />
      )}
    </StartFlow>
  );
}
