import { useEffect, useState } from 'react';

/** Like `useState`, but the value returns to `null` after `durationMs`. */
export function useTransientState<Value>(durationMs: number) {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    if (value === null) {
      return;
    }
    const timer = setTimeout(() => setValue(null), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);
  return [value, setValue] as const;
}
