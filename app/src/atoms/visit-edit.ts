import { Refusal } from "@gratweg/core/contract/refusal";
import {
  deleteVisit,
  listVisits,
  saveVisit,
  VISIT_DELETED_CODE,
  type SummitVisit,
  type VisitEdit,
} from "@gratweg/core/contract/visits";
import type { EditKind } from "./offline/edit-kind";

export interface VisitChange extends Pick<VisitEdit, "base"> {
  type: "save" | "delete";
  visit: SummitVisit;
}

export const visitEdit: EditKind<VisitChange> = {
  name: "summit visit",
  describe: ({ visit }) => visit.name,
  invalidates: [listVisits],
  async send({ type, visit, base }, { call }) {
    try {
      await (type === "save" ? call(saveVisit, { ...visit, base }) : call(deleteVisit, { id: visit.id }));
    } catch (error) {
      // Another device has deleted it, or the server never had it.
      const gone = type === "save" ? VISIT_DELETED_CODE : "not_found";
      if (!(error instanceof Refusal && error.code === gone)) throw error;
    }
  },
};

/** Several new visits, after which the log is read again only once. */
export const visitBatchEdit: EditKind<SummitVisit[]> = {
  name: "summit visits",
  describe: (visits) => [...new Set(visits.map(({ name }) => name))].join(", "),
  invalidates: [listVisits],
  send: (visits, context) => Promise.all(visits.map((visit) => visitEdit.send({ type: "save", visit }, context))),
};
