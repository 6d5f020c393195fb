import { pointSchema } from "@gratweg/core/contract/common";
import type { Forecast } from "@gratweg/core/contract/weather";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import type { UseQueryResult } from "@tanstack/react-query";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { persistedAtom } from "@/atoms/persisted-atom";
import { useForecast } from "@/hooks/conditions/useForecast";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";

const SERVES_WITHIN_M = 15_000;

const lastPointAtom = persistedAtom(`${ACCOUNT_PREFIX}forecast-point`, pointSchema.nullable(), null);

/** Until one comes for this very point, the last forecast from nearby serves. It names its own height. */
export function useLocalForecast(position: Point | null): UseQueryResult<Forecast> {
  const [lastPoint, setLastPoint] = useAtom(lastPointAtom);
  const isNear = position && lastPoint && planeDistanceM(position, lastPoint) < SERVES_WITHIN_M;
  const here = useForecast(position);
  const nearby = useForecast(isNear ? lastPoint : null);
  const hasAnswer = here.data !== undefined;

  useEffect(() => {
    if (hasAnswer && position) setLastPoint(position);
  }, [hasAnswer, position, setLastPoint]);

  return !hasAnswer && nearby.data ? nearby : here;
}
