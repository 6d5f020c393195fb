import type { TourSession } from "@/services/guidance/tour-session";
import { WALKER_CONTROLS } from "./walker-settings";

/** A folded panel over the page while a tour is under way. Tests and screenshots steer by `standIns.walker`. */
export function showWalkerControls(session: TourSession): void {
  if (navigator.webdriver) return;
  const panel = Object.assign(document.createElement("details"), { hidden: true });
  panel.style.cssText = "position:fixed;left:0;top:45%;padding:6px;background:#000c;color:#fff;font:12px sans-serif";
  panel.append(Object.assign(document.createElement("summary"), { textContent: "Walker" }));
  for (const [textContent, onclick] of Object.entries(WALKER_CONTROLS)) {
    const button = Object.assign(document.createElement("button"), { textContent, onclick });
    button.style.cssText = "display:block;width:100%;margin-top:6px;padding:8px";
    panel.append(button);
  }
  document.body.append(panel);
  session.subscribe(() => (panel.hidden = session.view.tour === null));
}
