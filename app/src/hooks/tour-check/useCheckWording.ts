import { useTranslation } from "react-i18next";
import type { CheckWording } from "@/utils/tour-check/turn-back-words";
import { useFormat } from "../useFormat";

export function useCheckWording(): CheckWording {
  return { t: useTranslation("check").t, format: useFormat() };
}
