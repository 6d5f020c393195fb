import type { TourSession } from "./tour-session";

const CHECK_EVERY_MS = 5000;

/** Without satellites a phone may report nothing at all, so no fix would ever tell that they are gone. */
export function watchSignal(session: TourSession): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  session.subscribe(() => {
    if (session.view.tour?.state.phase === "running") {
      timer ??= setInterval(() => session.checkSignal(), CHECK_EVERY_MS);
    } else {
      clearInterval(timer);
      timer = undefined;
    }
  });
}
