/** Drives what lies outside the app's screens: links, restarts, the clock, the position and the connection. */
export function driveApp(page, server) {
  async function setStandIns(values) {
    const assign = (given) => void Object.assign((globalThis.standIns ??= {}), given);
    await page.addInitScript(assign, values);
    await page.evaluate(assign, values);
  }
  const started = () => page.getByRole("main").waitFor();

  return {
    /** Opens a link of the app, such as "profile". */
    async open(path = "") {
      await page.goto(`${server.url}/app/${path}`);
      await started();
    },
    async restart() {
      await page.reload();
      await started();
    },
    /** Stops the clocks of both app and server at an ISO instant. */
    async setClock(now) {
      server.clock.set(now);
      await setStandIns({ now });
    },
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    /** Null refuses the location permission. */
    setPosition: (position) => setStandIns({ position }),
    setHeading: (headingDeg) => setStandIns({ headingDeg }),
  };
}
