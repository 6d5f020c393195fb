import { useState } from "react";

/** State that is forgotten when its key changes. Unlike a component's key, that does not load a map anew. */
export function useStateFor<Value>(key: string): [Value | undefined, (value: Value) => void] {
  const [held, setHeld] = useState<{ key: string; value: Value }>();
  return [held?.key === key ? held.value : undefined, (value) => setHeld({ key, value })];
}
