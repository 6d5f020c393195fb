import { millisecondsInHour } from "date-fns/constants";
import type { WinterFeature } from "../contract/winter";

const STATUS_FRESH_HOURS = 24;

export type WinterStatus = "open" | "closed" | "unknown";

export function winterStatus({ open, statusAt }: Pick<WinterFeature, "open" | "statusAt">, now: Date): WinterStatus {
  if (open === null || statusAt === null) return "unknown";
  if (now.getTime() - Date.parse(statusAt) > STATUS_FRESH_HOURS * millisecondsInHour) return "unknown";
  return open ? "open" : "closed";
}
