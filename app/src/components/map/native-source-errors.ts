import { LogManager } from "@maplibre/maplibre-react-native";

// MapLibre Native tells of a failed tile only in its log, which takes a single handler for all maps.
const FAILED_SOURCE = /Failed to load (?:tile \S+ for )?source ([^:\s]+):/;

const listeners = new Set<(sourceId: string) => void>();

export function onNativeSourceError(listener: (sourceId: string) => void): () => void {
  listeners.add(listener);
  LogManager.onLog(({ message }) => {
    const sourceId = FAILED_SOURCE.exec(message)?.[1];
    if (sourceId) listeners.forEach((notify) => notify(sourceId));
    return sourceId !== undefined;
  });
  return () => void listeners.delete(listener);
}
