import { choiceAt } from "@gratweg/core/guidance/guide/choices";
import { expect, test } from "vitest";
import { i18n } from "@/i18n/i18n";
import { actionWords } from "@/utils/guidance/manoeuvre-words";

const path = (angleDeg) => ({ angleDeg, facts: { way: "path" } });

test.each([
  [75, [-70, 120], "Take the second way on the right", "Den zweiten Weg rechts nehmen"],
  [120, [75, -150], "Take the first way on the right", "Den ersten Weg rechts nehmen"],
  [-100, [-60, -140], "Take the second way on the left", "Den zweiten Weg links nehmen"],
  [-60, [-100, -160], "Take the third way on the left", "Den dritten Weg links nehmen"],
  [-15, [15], "Keep left", "Links halten"],
  [90, [0], "Turn right", "Rechts abbiegen"],
])("a turn of %d° among ways at %j names one side only", (angleDeg, othersDeg, ...words) => {
  const choice = choiceAt({ arrivesOn: { way: "path" }, taken: path(angleDeg), others: othersDeg.map(path) });
  const say = (language) => actionWords({ t: i18n.getFixedT(language, "guidance") }, { kind: "turn", ...choice });
  expect(["en", "de"].map(say)).toEqual(words);
});
