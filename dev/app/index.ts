import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device-services";
import { withStandIns } from "./with-stand-ins";

registerApp(withStandIns(createDeviceServices));
