import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device-services";
import { serverUrl } from "@/services/server-url";
import { createStandInLocation } from "./stand-in-location";
import { standInClock } from "./stand-ins";

// `npm run dev` names its server, since there the page comes from Metro and not from the server.
const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? serverUrl());

registerApp({ ...services, clock: standInClock, location: createStandInLocation(services.api) });
