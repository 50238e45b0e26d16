import { useAppState } from '@/contexts/SessionContext';
import type { Settings } from '@/domain/records';
import { useCommands } from '@/hooks/useCommands';
import { updateSettings } from '@/store/commands/settings';
import { selectSettings } from '@/store/selectors';

export function useSettings(): [Settings, (patch: Partial<Settings>) => void] {
  const { run } = useCommands();
  return [useAppState(selectSettings), (patch) => void run(updateSettings(patch))];
}
