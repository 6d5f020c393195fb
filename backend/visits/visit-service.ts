import { randomUUID } from "node:crypto";
import type { Place } from "@gratweg/core/contract/places";
import { notFound, Refusal } from "@gratweg/core/contract/refusal";
import { MAX_VISITS, VISIT_DELETED_CODE, type SummitVisit, type VisitEdit } from "@gratweg/core/contract/visits";
import { isSameEntry } from "@gratweg/core/places/summit-log";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import { alpineDayOf } from "@gratweg/core/time/day";
import { jsonFile, type ExportPart } from "../account/data-export";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";
import { loadPlaces } from "../places/load-places";
import { countVisits, findVisit, selectVisits, storeVisit } from "./visit-repository";

/** Safe to repeat. Call it under the account's lock. */
export async function applyVisitEdit(db: Db, owner: Account, edit: VisitEdit, now: Date): Promise<SummitVisit> {
  const { id, placeId, date, note, base } = edit;
  // A day's grace, for a phone whose clock is ahead.
  if (date > alpineDayOf(atAlpineHour(now, 0, 1))) {
    throw new Refusal(422, "visit_in_future", "A visit cannot lie in the future.");
  }
  const current = await findVisit(db, owner, id);
  if (current === "deleted") throw new Refusal(410, VISIT_DELETED_CODE, "This visit was deleted.");

  if (!current) {
    const [summit] = await loadSummits(db, [placeId]);
    if (!summit) throw notFound("summit");
    if ((await countVisits(db, owner)) >= MAX_VISITS) {
      throw new Refusal(409, "too_many_visits", `A summit log holds up to ${MAX_VISITS} visits.`, {
        limit: MAX_VISITS,
      });
    }
    return storeVisit(db, owner, { ...visitTo(summit, owner, date), id, note });
  }
  if (!base || isSameEntry(current, base) || isSameEntry(current, edit)) {
    return storeVisit(db, owner, { ...current, date, note });
  }
  const copy = await findVisit(db, owner, base.copyId);
  if (copy) return copy === "deleted" ? current : copy;
  return storeVisit(db, owner, { ...current, id: base.copyId, date, note });
}

export const exportVisits: ExportPart = async ({ db }, user) => {
  const visits = await selectVisits(db, user);
  return visits.length > 0 ? [jsonFile("summit-log.json", () => visits)] : [];
};

async function loadSummits(db: Db, placeIds: string[]): Promise<Place[]> {
  return (await loadPlaces(db, placeIds)).filter(({ type }) => type === "summit");
}

function visitTo({ id: placeId, name, ele }: Place, owner: Account, date: string): SummitVisit {
  return { id: randomUUID(), ownerId: owner.id, placeId, name, ele, date, note: "" };
}
