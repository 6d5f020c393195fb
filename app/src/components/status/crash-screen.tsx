import type { ComponentProps, ReactElement } from "react";
import { Screen } from "../layout/screen";
import { CrashView } from "./crash-view";

/** In the place of one screen, so that its back arrow or the tabs still lead on. */
export function CrashScreen(props: ComponentProps<typeof CrashView>): ReactElement {
  return (
    <Screen title="Gratweg">
      <CrashView {...props} />
    </Screen>
  );
}
