import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device-services";
import { serverUrl } from "@/services/server-url";

registerApp(createDeviceServices(serverUrl()));
