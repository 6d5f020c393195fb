import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { readSnapshots, snapshotIndexAtom } from "@/atoms/transit/keep-timetables";
import type { Snapshot } from "@/atoms/transit/snapshot";

export type TransitQuery<Data> = Pick<
  UseQueryResult<Data>,
  "data" | "dataUpdatedAt" | "error" | "isFetching" | "refetch"
>;

/** A query whose failure is made good from the saved routes' snapshots, unless it still has an answer of use. */
export function useOrSnapshot<Data>(
  query: UseQueryResult<Data>,
  find: (snapshot: Snapshot) => Data[],
  isOfUse: (data: Data) => boolean = () => true,
): TransitQuery<Data> {
  const store = useStore();
  const index = useAtomValue(snapshotIndexAtom);
  const { data, dataUpdatedAt, error, isFetching, refetch } = query;
  const { data: snapshots = [] } = useQuery({
    queryKey: ["timetable snapshots", index],
    queryFn: () => readSnapshots(store),
    enabled: error !== null,
    gcTime: 0,
  });
  const stored = (error ? snapshots : []).flatMap((snapshot) =>
    find(snapshot).map((found) => ({ data: found, dataUpdatedAt: snapshot.updatedAt })),
  );
  const answers = data === undefined ? stored : [{ data, dataUpdatedAt }, ...stored];
  const best = answers.find((answer) => isOfUse(answer.data)) ?? answers[0];
  return { data, dataUpdatedAt, error, isFetching, refetch, ...best };
}
