import { randomUUID } from "node:crypto";
import { findOrCreateAccount } from "@gratweg/backend/account/user-repository";
import { relearn } from "@gratweg/backend/activities/derived-records";
import { saveOuting } from "@gratweg/backend/activities/store-activity";
import { graphPack } from "@gratweg/backend/routing/graph-pack";
import { planOnGraph } from "@gratweg/core/routing/plan/plan-route";
import { SUMMITS } from "@gratweg/dev/sample-valley/landmarks/summits";
import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import { simulateWalk } from "@gratweg/dev/simulator/walk";
import { newEmail } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { expect, test } from "./support/fixtures";

test.use({ reducedMotion: "reduce" });

const figure = (page, name) => page.getByRole("group", { name, exact: true });

/** The Sonnwarte once a year, each time faster. Resolves to the latest activity's id. */
async function openWithThreeAscents(fixtures) {
  const { context } = fixtures.server;
  const email = newEmail();
  const owner = await findOrCreateAccount(context, email);
  const waypoints = [VILLAGES.valdrun.point, SUMMITS.sonnwarte.point];
  let id;
  for (const [seed, climbRateMh] of [400, 500, 600].entries()) {
    const startAt = new Date(Date.UTC(2023 + seed, 7, 1, 6));
    const plan = planOnGraph(
      context.packs.require(graphPack),
      { profile: "hike", waypoints, climbRateMh },
      { now: startAt },
    );
    const outing = {
      name: null,
      sport: "hike",
      device: null,
      parts: [simulateWalk(plan, { seed, startAt, everyS: 15 })],
    };
    await saveOuting(context, owner, outing, { source: "recorded", provider: "gratweg", id: (id = randomUUID()) });
  }
  await relearn(context, owner);
  await openSignedIn(fixtures, email);
  return id;
}

test("three ascents teach a pace, fill a segment's history and can be replayed", async ({ app, page, server }) => {
  const id = await openWithThreeAscents({ app, page, server });
  await expect(figure(page, "Climbing")).toContainText(/(49|50)\d m\/h.*From 3 climbs/);
  await expect(page.getByRole("img", { name: "Your speed by slope" })).toBeVisible();
  await page.getByRole("button", { name: /^Past predictions/ }).click();
  await expect(page.getByRole("button", { name: /Predicted .*Took/s })).toHaveCount(3);
  await expectAccessible(page, "Predictions");

  await app.open(`activities/${id}`);
  await expect(page.getByText(/^Your best time on \d+ segments$/)).toBeVisible();
  await page
    .getByRole("button", { name: /efficiency.*Best time/s })
    .first()
    .click();
  await expect(figure(page, "Best time")).toContainText("1 Aug 2025");
  await page.getByRole("radio", { name: "Efficiency" }).click();
  await expect(page.getByRole("img", { name: "Efficiency over the years" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Record when it was set.*1 Aug 2024/s })).toBeVisible();
  await expectAccessible(page, "Segment");

  await page.getByRole("button", { name: "Replay against 1 Aug 2023" }).click();
  await expect(figure(page, "Gap")).toContainText("Level");
  await page.getByRole("radio", { name: "5×", exact: true }).click();
  await page.getByRole("button", { name: "Play", exact: true }).click();
  await expect(figure(page, "Elapsed")).not.toContainText("0:00");
  await page.getByRole("button", { name: "Pause" }).click();
  const pausedAt = await figure(page, "Elapsed").textContent();
  await expectAccessible(page, "Replay");
  await expect(figure(page, "Elapsed")).toHaveText(pausedAt);

  await page.getByRole("slider").click({ position: { x: 320, y: 30 } });
  await expect(figure(page, "Gap")).toContainText(/\d:\d\d ahead/);
  await page.getByRole("radio", { name: "300×" }).click();
  await page.getByRole("button", { name: "Play", exact: true }).click();
  await expect(page.getByRole("button", { name: "Play again" })).toBeVisible();

  await page.goBack();
  await page.goBack();
  await expect(page.getByText("Your fastest of 3 times on this tour")).toBeVisible();
  await page.getByRole("button", { name: /^Next fastest: 1 Aug 2024.*min slower/ }).click();
  await expect(figure(page, "Gap")).toContainText("Level");
  await page.goBack();
  await page.getByRole("button", { name: "Choose a day to race" }).click();
  await expect(page.getByRole("button", { name: /^1 Aug 202[34]/ })).toHaveCount(2);
  await expectAccessible(page, "Rivals");

  await app.open("summit-log");
  await page.getByRole("button", { name: "Add summits from your activities" }).click();
  await expect(page.getByRole("dialog")).toContainText("3 visits are not in your logSonnwarte (3×)");
  await page.getByRole("button", { name: "Add to the log" }).click();
  await expect(figure(page, "Visits")).toContainText("3");
  await expectAccessible(page, "SummitLog");
  await page.getByRole("button", { name: "Add summits from your activities" }).click();
  await expect(page.getByText("They are all in your log")).toBeVisible();
});
