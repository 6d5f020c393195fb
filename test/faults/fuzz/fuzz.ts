import { editsOf, mutationsOf } from "../../support/mutations";

/** Damaged copies of each sample. */
const COPIES = Number(process.env.FUZZ_COPIES ?? 24);
const RUNAWAY = { cpuSeconds: 10, mib: 500 };

/** JavaScript's and PostgreSQL's own words, which tell nobody what is wrong with a file. */
const UNCLEAR =
  /Cannot (read|destructure|convert)|is not (a function|iterable)|Invalid (time value|(\w+ )+length)|out(side the bounds| of range)|allocation failed|\b(undefined|NaN)\b|\[object|invalid (input syntax|byte sequence)|violates|unsupported Unicode|ON CONFLICT/;

/** They may follow the cause in brackets. */
const DETAIL = / \(.*\)\.$/s;

function holdsNoNumber(value) {
  if (typeof value === "number") return !Number.isFinite(value);
  if (value instanceof Uint8Array || typeof value !== "object" || value === null) return false;
  return (value instanceof Map ? [...value.values()] : Object.values(value)).some(holdsNoNumber);
}

async function faultOf(read, RefusalClass) {
  const before = process.resourceUsage();
  const fault = await (async () => read())().then(
    (result) => holdsNoNumber(result) && "A figure is no number",
    (error) => (!(error instanceof RefusalClass) || UNCLEAR.test(error.message.replace(DETAIL, ""))) && String(error),
  );
  const after = process.resourceUsage();
  if (after.userCPUTime - before.userCPUTime > RUNAWAY.cpuSeconds * 1e6) return "It hangs";
  return after.maxRSS - before.maxRSS > RUNAWAY.mib * 1024 ? "Its memory runs away" : fault;
}

/**
 * Reads a binary `sample` or a `text`, which must succeed, and then damaged copies. Resolves to each fault, with the
 * first copy that showed it.
 */
export async function fuzz({ sample, text, share = 1 }, read, RefusalClass) {
  const good = Buffer.from(sample ?? text);
  await read(good);
  const count = Math.max(2, Math.round(COPIES * share));
  const faults = {};
  for (const copy of [...mutationsOf(good, count), ...(text ? editsOf(good, 2 * count) : [])]) {
    const fault = await faultOf(() => read(copy), RefusalClass);
    if (fault) faults[fault] ??= text ? changedLines(good, copy) : changedBytes(good, copy);
  }
  return faults;
}

function changedLines(good, copy) {
  const [before, after] = [good, copy].map((bytes) => String(bytes).split("\n"));
  return JSON.stringify(after.filter((line) => !before.includes(line)));
}

function changedBytes(good, copy) {
  const changes = [...copy].flatMap((byte, offset) => (byte === good[offset] ? [] : `${byte} at ${offset}`));
  return [`${copy.length} of ${good.length} bytes`, ...changes].join(", ");
}
