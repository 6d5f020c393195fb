import { serverUrl } from "@/services/server-url";
import { registerWatch } from "./src/register-watch";
import { createWatchServices } from "./src/watch-services";

registerWatch(createWatchServices(serverUrl()));
