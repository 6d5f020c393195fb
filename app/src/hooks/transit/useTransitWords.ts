import { useTranslation } from "react-i18next";
import { transitWords, type TransitWords } from "@/utils/transit/transit-words";
import { useFormat } from "../useFormat";

export function useTransitWords(): TransitWords {
  return transitWords(useTranslation("transit").t, useFormat());
}
