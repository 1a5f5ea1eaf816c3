import { useEffect, useState } from 'react';

/** The answer of a device call that a screen can do without: undefined until it comes, and if it fails. */
export function useResolved<Value>(ask: () => Promise<Value>): Value | undefined {
  const [answer, setAnswer] = useState<{ ask: typeof ask; value: Value }>();

  useEffect(() => {
    let isCurrent = true;
    void Promise.allSettled([ask()]).then(([result]) => {
      if (isCurrent && result.status === 'fulfilled') setAnswer({ ask, value: result.value });
    });
    return () => {
      isCurrent = false;
    };
  }, [ask]);

  return answer?.ask === ask ? answer.value : undefined;
}
