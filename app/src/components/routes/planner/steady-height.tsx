import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { whileShown } from "@/utils/while-shown";

interface Props {
  isLoading: boolean;
  children: ReactNode;
}

/** Does not shrink while its content loads again, so that the sheet stands still through an edit. */
export function SteadyHeight({ isLoading, children }: Props): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View style={isLoading && { minHeight: height }} onLayout={whileShown((layout) => setHeight(layout.height))}>
      {children}
    </View>
  );
}
