import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { listSnapshots, type Snapshot } from '@/store/snapshots';

export function useSnapshots(): { snapshots: Snapshot[] | 'loading' | 'failed'; reload: () => void } {
  const services = useServices();
  const [snapshots, setSnapshots] = useState<Snapshot[] | 'loading' | 'failed'>('loading');

  const reload = useCallback(() => {
    listSnapshots(services).then(setSnapshots, (error: unknown) => {
      services.logError('Listing snapshots failed', error);
      setSnapshots('failed');
    });
  }, [services]);
  useEffect(reload, [reload]);

  return { snapshots, reload };
}
