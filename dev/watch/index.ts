import { registerWatch } from "../../watch/src/register-watch";
import { createWatchServices } from "../../watch/src/watch-services";
import { withStandIns } from "../app/with-stand-ins";

registerWatch(withStandIns(createWatchServices, { hasHeartRate: true }));
