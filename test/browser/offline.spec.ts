import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import { expect, test } from "./support/fixtures";
import { mapIsIdle, mapLink } from "./support/map";

test.use({ serviceWorkers: "allow" });

test("after a single visit, the app starts without a connection and draws the area last viewed", async ({
  app,
  page,
  context,
}) => {
  await app.open(mapLink(VILLAGES.valdrun.point, 14));
  await mapIsIdle(page);

  const tileOutcomes = new Set();
  for (const outcome of ["finished", "failed"]) {
    context.on(`request${outcome}`, (request) => {
      if (!/\/map\/(features|relief|contours)/.test(request.url())) return;
      tileOutcomes.add(`${request.serviceWorker() ? "network" : "map"} ${outcome}`);
    });
  }
  await app.setOffline(true);
  await app.open();
  await expect(page.getByText("No connection")).toBeVisible();
  await mapIsIdle(page);
  expect([...tileOutcomes].sort()).toEqual(["map finished", "network failed"]);

  await app.setOffline(false);
  await expect(page.getByText("No connection")).toBeHidden();
});
