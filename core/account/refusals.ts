import { Refusal } from "../contract/refusal";

/** One answer for wrong, used, expired and never sent, so that it tells nothing about the address. */
export function wrongCode(): Refusal {
  return new Refusal(400, "wrong_code", "This code is wrong or no longer valid. Check it, or ask for a new one.");
}
