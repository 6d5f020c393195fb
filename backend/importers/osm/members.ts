import type { PbfBlock } from "./pbf-block";
import { MEMBER_TYPES, type PbfRelation } from "./pbf-elements";

export interface MemberWay {
  id: number;
  isInner: boolean;
}

export function memberWaysOf({ refs, types, roles }: PbfRelation, block: PbfBlock): MemberWay[] {
  const ways: MemberWay[] = [];
  refs.forEach((id, member) => {
    if (MEMBER_TYPES[types[member]!] === "way") ways.push({ id, isInner: block.text(roles[member]) === "inner" });
  });
  return ways;
}
