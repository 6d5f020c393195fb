import { getGoogleStatus, googleLanguageSchema, type GoogleLanguage } from "@gratweg/core/contract/map";
import { GOOGLE_SOURCE } from "@gratweg/core/map/style/layer-ids";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../api/useApiQuery";
import { useMapInfo } from "./useMapInfo";

/** A phone's map does not report a tile that failed, so the app asks the server, which sees every one. */
const STATUS_INTERVAL_MS = 10_000;

interface GoogleBase {
  /** Undefined while our own base shows: without a key, when Google fails, and offline. */
  language: GoogleLanguage | undefined;
  onSourceError(sourceId: string): void;
}

export function useGoogleBase(): GoogleBase {
  const language = googleLanguageSchema.parse(useTranslation().i18n.language);
  const isSetUp = useMapInfo().data?.hasGoogleBase;
  const { data, isError, refetch } = useApiQuery(getGoogleStatus, isSetUp ? { language } : null, {
    refetchInterval: STATUS_INTERVAL_MS,
    networkMode: "always",
    retry: false,
  });
  const onSourceError = useCallback(
    (sourceId: string) => {
      if (sourceId === GOOGLE_SOURCE) void refetch({ cancelRefetch: false });
    },
    [refetch],
  );
  return { language: data?.isWorking && !isError ? language : undefined, onSourceError };
}
