import { Unreachable } from "@gratweg/core/contract/client";
import { Refusal } from "@gratweg/core/contract/refusal";
import { i18n, NAMESPACES } from "@/i18n/i18n";

/** A refusal shows the server's message, unless some namespace words its code under `refusals`. English may quote it. */
export function describeError(error: unknown): string {
  if (error instanceof Unreachable) return i18n.t("errors.unreachable");
  if (!(error instanceof Refusal)) return i18n.t("errors.unexpected");
  const replace = { ...error.details, message: error.message };
  const worded = i18n.t(`refusals.${error.code}`, { ns: NAMESPACES, replace, defaultValue: "" });
  if (worded) return worded;
  return error.status < 500 && error.message ? error.message : i18n.t("errors.server");
}
