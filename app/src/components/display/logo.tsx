import type { ReactElement } from "react";
import { SvgXml } from "react-native-svg";
import { drawLogo } from "@/assets/logo";

const LOGO = drawLogo({ groundRadius: 22 });

interface Props {
  size: number;
}

export function Logo({ size }: Props): ReactElement {
  return <SvgXml aria-hidden xml={LOGO} width={size} height={size} />;
}
