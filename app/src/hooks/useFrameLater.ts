import { useEffect, useState } from "react";

/** The value, one frame after it changed. `useDeferredValue` can lag for seconds while a map draws. */
export function useFrameLater<Value>(value: Value): Value {
  const [later, setLater] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setLater(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return later;
}
