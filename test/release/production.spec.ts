import { localSettings } from "@gratweg/dev/server/local-settings";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";
import getPort from "get-port";
import { driveApp } from "../browser/support/app-driver";
import { SPOTS, test, WHOLE_SLOPE } from "../browser/support/even-slope";
import { expect } from "../browser/support/fixtures";
import { mapIsIdle } from "../browser/support/map";
import { figure, planThrough } from "../browser/support/planner";
import { npm } from "./npm";

let storage, running;

test.beforeAll(async () => {
  storage = await createScratchStorage();
});

test.afterAll(async () => {
  running?.child.kill();
  await storage.remove();
});

test("after npm run build, import and start, the served app plans a route, and SIGTERM ends the server", async ({
  page,
  region,
}) => {
  const settings = localSettings(storage.config, await getPort());
  const url = settings.PUBLIC_URL;
  const readiness = () =>
    fetch(`${url}/readyz`).then(
      ({ status }) => status,
      () => "no server",
    );
  const blocked = [];
  page.on("console", (message) => /Content Security Policy/.test(message.text()) && blocked.push(message.text()));

  await npm(["run", "import", "--", region], storage.config);
  running = npm(["start"], settings);
  await expect.poll(readiness).toBe(200);

  const bundle = page.waitForResponse(/\/index-\w+\.js$/);
  await driveApp(page, { url }).open(WHOLE_SLOPE);
  await mapIsIdle(page);
  await planThrough(page, [SPOTS.trailhead, SPOTS.saddle]);

  await expect(figure(page, "Distance")).toContainText("7.0 km");
  expect(blocked).toEqual([]);
  expect((await bundle).headers()).toMatchObject({
    "content-encoding": "br",
    "cache-control": expect.stringContaining("immutable"),
    "x-content-type-options": "nosniff",
  });

  running.child.kill("SIGTERM");
  await expect.poll(readiness).toBe("no server");
  await running;
});
