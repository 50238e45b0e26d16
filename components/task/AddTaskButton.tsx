import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function AddTaskButton(): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return <Button icon="add" label={t('task.add')} onPress={() => navigation.navigate('TaskEditor', {})} />;
}
