/**
 * For what many parts of a screen derive from one object. The first part works it out, and the others get that very
 * result, for as long as the further arguments stay the same.
 */
export function sharedResult<Owner extends object, Rest extends unknown[], Result>(
  derive: (owner: Owner, ...rest: Rest) => Result,
): (owner: Owner, ...rest: Rest) => Result {
  const latest = new WeakMap<Owner, { rest: Rest; result: Result }>();
  return (owner, ...rest) => {
    let known = latest.get(owner);
    if (!known?.rest.every((value, index) => value === rest[index])) {
      known = { rest, result: derive(owner, ...rest) };
      latest.set(owner, known);
    }
    return known.result;
  };
}
