import { useState } from 'react';
import { usePlatform } from '../context/RuntimeContext';

/** Returns one id for the lifetime of a form, so that submitting it twice cannot add two rows. */
export function useNewRowId(): string {
  const platform = usePlatform();
  const [id] = useState(() => platform.createUuid());
  return id;
}
