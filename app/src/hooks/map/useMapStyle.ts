import { buildMapStyle, type MapLook } from "@gratweg/core/map/style/map-style";
import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { useMemo } from "react";
import { UNITS } from "@/utils/format/units";
import { usePreferences } from "../usePreferences";
import { useServices } from "../useServices";
import { useTheme } from "../useTheme";
import { useGoogleBase } from "./useGoogleBase";

export function useMapStyle({ season, showsSnow }: MapLook = {}): StyleSpecification {
  const { baseUrl } = useServices().api;
  const theme = useTheme().dark ? "dark" : "light";
  const googleLanguage = useGoogleBase().language;
  const perMetre = UNITS[usePreferences().units].short.perMetric;
  return useMemo(
    () => buildMapStyle({ baseUrl, theme, googleLanguage, season, showsSnow, perMetre }),
    [baseUrl, theme, googleLanguage, season, showsSnow, perMetre],
  );
}
