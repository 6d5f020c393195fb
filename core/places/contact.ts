/** An address that is safe to open: http or https, with a host. */
export function readWebsite(text: string | null | undefined): string | null {
  const address = firstValue(text);
  if (!address) return null;
  const withScheme = /^https?:\/\//i.test(address) ? address : `https://${address}`;
  return /^https?:\/\/[^\s/:@?#]+\.[^\s/:@?#.]+(:\d+)?([/?#]\S*)?$/i.test(withScheme) ? withScheme : null;
}

export function readEmail(text: string | null | undefined): string | null {
  const address = firstValue(text)?.replace(/^mailto:/i, "");
  return address && /^[^\s@?&]+@[^\s@?&]+$/.test(address) ? address : null;
}

export function readPhone(text: string | null | undefined): string | null {
  const number = /\+?\(?\d[\d ()./-]{4,}\d/.exec(text ?? "");
  return number?.[0] ?? null;
}

/** The trunk zero of "+43 (0) 512" is not dialled. */
export function dialAddress(phone: string): string {
  return `tel:${phone.replace(/(\d) ?\(0\)/, "$1").replace(/[^\d+]/g, "")}`;
}

function firstValue(text: string | null | undefined): string | undefined {
  return text?.split(";")[0]!.trim();
}
