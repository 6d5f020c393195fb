import { openTourSession } from "@/services/guidance/open-session";
import { serverUrl } from "@/services/server-url";
import type { Services } from "@/services/services";
import { createStandInLocation } from "./stand-in-location";
import { standInClock } from "./stand-ins";
import { createWalker } from "./walker/walker";
import { showWalkerControls } from "./walker/walker-controls";

/** A device's services, with stand-ins for its clock and sensors. */
export function withStandIns(createServices: (serverUrl: string) => Services, { hasHeartRate = false } = {}): Services {
  // `npm run dev` names its server, since there the page comes from Metro and not from the server.
  const device = createServices(process.env.EXPO_PUBLIC_API_URL ?? serverUrl());
  const location = createStandInLocation(device.api);
  const walker = createWalker(location, hasHeartRate);
  const services = { ...device, clock: standInClock, location, tracking: walker.tracking };

  walker.follow(openTourSession(services));
  showWalkerControls(openTourSession(services));
  return services;
}
