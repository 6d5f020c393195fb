import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { seasonAtom } from "@/atoms/conditions-atom";
import { DangerAreas } from "./danger-areas";
import { WinterLines } from "./winter-lines";

export function WinterOverlays(): ReactElement | null {
  if (useAtomValue(seasonAtom) !== "winter") return null;
  return (
    <>
      <DangerAreas />
      <WinterLines />
    </>
  );
}
