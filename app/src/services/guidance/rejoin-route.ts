import type { TourSession } from "./tour-session";

/** At the end of a way back to the route, guidance goes on along the route itself. */
export function rejoinRoute(session: TourSession): void {
  session.subscribe(() => {
    const { tour } = session.view;
    const escape = tour?.head.route?.escape;
    if (escape?.rejoins && escape.left && tour?.state.guidance.status === "arrived") {
      void session.switchRoute(escape.left.route, escape.left.alongM);
    }
  });
}
