import type { ReactElement } from 'react';

import { useBackupActions } from '@/components/backup/useBackupActions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLocale } from '@/contexts/LocaleContext';

function CrashContent({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocale();
  const { shareJson } = useBackupActions();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="build"
          tone="high"
          title={t('recovery.crashTitle')}
          message={t('recovery.crashMessage')}
        />
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        <Button variant="secondary" label={t('backup.exportJson')} onPress={shareJson} />
      </ScrollContent>
    </Screen>
  );
}

/** Shown after a rendering error. The store still works, so the data can be exported from here. */
export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <OverlayHost isFocused>
      <CrashContent onRetry={onRetry} />
      <ToastHost />
    </OverlayHost>
  );
}
