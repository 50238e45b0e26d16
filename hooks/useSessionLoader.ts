import { useEffect, useState } from 'react';

import type { Services } from '@/services/types';
import { openSession, type Session } from '@/store/session';

type LoadResult = { session: Session } | { error: unknown };

/** Opens the database. `result` is null until the first attempt ends, and keeps its value during a reload. */
export function useSessionLoader(services: Services): { result: LoadResult | null; reload: () => void } {
  const [result, setResult] = useState<LoadResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openSession(services).then(
      (session) => {
        setResult({ session });
        return session;
      },
      (error: unknown) => {
        services.logError('Opening the database failed', error);
        setResult({ error });
      },
    );
    return () => void opening.then((session) => session?.close());
  }, [services, attemptCount]);

  // Starting after the render keeps launch maintenance off the path to the first screen.
  useEffect(() => {
    if (!result || 'error' in result) return;
    result.session.start().catch(async (error: unknown) => {
      services.logError('Reading the closed tasks failed', error);
      await result.session.close();
      setResult({ error });
    });
  }, [result, services]);

  return { result, reload: () => setAttemptCount((count) => count + 1) };
}
