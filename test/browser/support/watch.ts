import { once } from "node:events";
import { createApp } from "@gratweg/backend/http/app";
import { expect } from "@playwright/test";
import { driveApp } from "./app-driver";

export const WATCH = { viewport: { width: 454, height: 454 } };

/** The same server at a second address, which serves the watch in the place of the app. */
export async function serveWatch(page, server, directory) {
  const listener = createApp(server.context, directory).listen(0, "127.0.0.1");
  await once(listener, "listening");
  const url = `http://127.0.0.1:${listener.address().port}`;
  return {
    ...driveApp(page, { ...server, url }),
    page,
    tap: (name) => page.getByRole("button", { name }).click(),
    group: (name) => page.getByRole("group", { name, exact: true }),
    close: () => listener.close().closeAllConnections(),
  };
}

/** Every piece of text in sight, icons too, lies within the circle, and so does every box in which text scrolls. */
export async function expectWithinDial(page) {
  const outside = await page.getByRole("main").evaluate((dial) => {
    const radius = innerWidth / 2;
    const fits = ({ left, right, top, bottom }) =>
      [left, right].every((x) => [top, bottom].every((y) => Math.hypot(x - radius, y - radius) <= radius));
    const scrollers = [...dial.querySelectorAll("div")].filter((box) => getComputedStyle(box).overflowY === "auto");
    const faults = scrollers.filter((box) => !fits(box.getBoundingClientRect()) || box.scrollWidth > box.clientWidth);

    const texts = document.createTreeWalker(dial, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      if (scrollers.some((box) => box.contains(text))) continue;
      const range = document.createRange();
      range.selectNode(text);
      // An ellipsis hides what runs over its element, so either of the two boxes bounds what is seen.
      if (![...range.getClientRects()].every(fits) && !fits(text.parentElement.getBoundingClientRect()))
        faults.push(text);
    }
    return faults.map(({ textContent }) => textContent);
  });
  expect(outside, "cut off by the round edge").toEqual([]);
}
