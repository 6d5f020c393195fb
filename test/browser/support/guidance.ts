/** Keeps what reaches the browser's speech engine, with where the walker truly was. Call it before the app opens. */
export async function listen(page) {
  const heard = [];
  await page.exposeFunction("onSpeech", (sentence) => heard.push(sentence));
  await page.addInitScript(() => {
    speechSynthesis.speak = ({ text, lang }) => globalThis.onSpeech({ text, lang, atM: globalThis.standIns.walkedM });
  });
  return heard;
}

export function steer(page, settings) {
  return page.evaluate((given) => {
    Object.assign(globalThis.standIns, { isWalking: true, walker: { ...globalThis.standIns.walker, ...given } });
  }, settings);
}

/** Resolves once the walker waits there, or at the end of the route. */
export async function walkTo(page, stopAtM, settings = {}) {
  await steer(page, { speed: 2000, stopAtM, ...settings });
  await page.waitForFunction(() => !globalThis.standIns.isWalking, null, { polling: 100 });
}

/** Keeps the walker where it is whenever the app starts. */
export function holdWalker(page) {
  return page.addInitScript(() => void ((globalThis.standIns ??= {}).walker = { stopAtM: 0 }));
}

export const signOf = (page) => page.getByRole("group", { name: /^(Next instruction|Nächste Anweisung)$/ });
