import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { languageAtom } from "@/atoms/preferences-atom";
import { createWording, type Wording } from "@/utils/guidance/wording";
import { usePreferences } from "../usePreferences";

export function useWording(): Wording {
  const language = useAtomValue(languageAtom);
  const { units } = usePreferences();
  return useMemo(() => createWording({ language, units }, "written"), [language, units]);
}
