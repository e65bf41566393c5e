import { useCallback, useMemo, useState } from 'react';
import type { z } from 'zod';
import { useUserScope } from './user-scope';

/**
 * One screen's state that outlives a restart and goes at sign-out, such as a draft. Setting
 * `undefined` forgets it. Declare the schema outside the component.
 */
export function usePersisted<Value>(
  key: string,
  schema: z.ZodType<Value>,
): [value: Value | undefined, set: (value: Value | undefined) => void] {
  const { storage } = useUserScope();
  const stored = useMemo(() => storage.read(key, schema), [storage, key, schema]);
  const [changed, setChanged] = useState<{ key: string; value: Value | undefined }>();

  const set = useCallback(
    (value: Value | undefined) => {
      setChanged({ key, value });
      void (value === undefined ? storage.remove(key) : storage.write(key, value));
    },
    [storage, key],
  );

  return [changed?.key === key ? changed.value : stored, set];
}
