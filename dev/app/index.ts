import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device-services";
import { openTourSession } from "@/services/guidance/open-session";
import { serverUrl } from "@/services/server-url";
import { createStandInLocation } from "./stand-in-location";
import { standInClock } from "./stand-ins";
import { createWalker } from "./walker/walker";
import { showWalkerControls } from "./walker/walker-controls";

// `npm run dev` names its server, since there the page comes from Metro and not from the server.
const device = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? serverUrl());
const location = createStandInLocation(device.api);
const walker = createWalker(location);
const services = { ...device, clock: standInClock, location, tracking: walker.tracking };

walker.follow(openTourSession(services));
showWalkerControls(openTourSession(services));
registerApp(services);
