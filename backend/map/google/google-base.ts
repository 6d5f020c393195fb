import type { GoogleLanguage } from "@gratweg/core/contract/map";
import { notFound, Refusal } from "@gratweg/core/contract/refusal";
import type { Clock } from "@gratweg/core/time/clock";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { Logger } from "pino";
import { GoogleRefusal, type GoogleAnswer, type GoogleApi, type GoogleSession } from "./google-api";

const RENEW_BEFORE_MS = millisecondsInHour;
/** After a failure our own base stays for this long, so that the map does not flicker between the two. */
export const REST_AFTER_FAILURE_MS = 5 * millisecondsInMinute;

/** Keeps one session per language for all clients, and knows whether Google is working. */
export class GoogleBase {
  private readonly sessions = new Map<GoogleLanguage, Promise<GoogleSession>>();
  private restUntil = 0;

  constructor(
    private readonly api: GoogleApi,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {}

  isWorking(language: GoogleLanguage): Promise<boolean> {
    return this.watched(() => this.inSession(language, () => Promise.resolve(true))).catch(() => false);
  }

  get(language: GoogleLanguage, path: string, query: object = {}): Promise<GoogleAnswer> {
    return this.watched(() => this.inSession(language, (session) => this.api.call(path, { ...query, session })));
  }

  private async inSession<Result>(language: GoogleLanguage, call: (token: string) => Promise<Result>): Promise<Result> {
    const current = this.sessionAfter(undefined, language);
    const inNextSession = async (): Promise<Result> => call((await this.sessionAfter(current, language)).session);
    const { session, expiry } = await current;
    if (expiry * 1000 - this.clock.now().getTime() < RENEW_BEFORE_MS) return inNextSession();
    return call(session).catch((error: unknown) => (isSessionOver(error) ? inNextSession() : Promise.reject(error)));
  }

  /** Calls that find the same session spent share one renewal. */
  private sessionAfter(spent: Promise<GoogleSession> | undefined, language: GoogleLanguage): Promise<GoogleSession> {
    const known = this.sessions.get(language);
    const session = known && known !== spent ? known : this.api.createSession(language);
    this.sessions.set(language, session);
    return session;
  }

  private async watched<Result>(call: () => Promise<Result>): Promise<Result> {
    if (this.clock.now().getTime() < this.restUntil) throw googleUnavailable();
    try {
      return await call();
    } catch (error) {
      if (isOutOfRange(error)) throw notFound("part of Google's map");
      this.restUntil = this.clock.now().getTime() + REST_AFTER_FAILURE_MS;
      this.sessions.clear();
      this.log.warn(`Google's tiles failed, so our own base takes over. ${String(error)}`);
      throw googleUnavailable();
    }
  }
}

function googleUnavailable(): Refusal {
  return new Refusal(503, "google_unavailable", "Google's map is not available just now.");
}

function isSessionOver(error: unknown): boolean {
  return error instanceof GoogleRefusal && (error.status === 401 || /expired/i.test(error.message));
}

/** The fault of one caller, which must not take Google's map away from all others. */
function isOutOfRange(error: unknown): boolean {
  return error instanceof GoogleRefusal && (error.status === 404 || /"reason":\s*"invalid"/.test(error.message));
}
