// `within` is a page or a locator. A name matches in part.

export function button(within, name) {
  return within.getByRole("button", { name });
}

export function choose(within, name) {
  return within.getByRole("radio", { name }).click();
}
