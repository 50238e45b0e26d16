import type { DeviceState } from '@/domain/dataset';
import type { NonWorkingRangeFormValues } from '@/domain/forms';
import type { Settings } from '@/domain/records';

import type { Command } from '../draft';

export function updateSettings(patch: Partial<Settings>): Command {
  return (draft) => draft.updateSettings(patch);
}

export function updateDeviceState(patch: Partial<DeviceState>): Command {
  return (draft) => draft.updateDeviceState(patch);
}

export function postponeExportPrompt(): Command {
  return (draft) => draft.updateDeviceState({ unexportedSince: draft.context.timestamp });
}

export function saveNonWorkingRange(rangeId: string, values: NonWorkingRangeFormValues): Command {
  return (draft) => {
    if (draft.data.nonWorkingDays.has(rangeId)) draft.update('nonWorkingDays', rangeId, values);
    else draft.put('nonWorkingDays', { id: rangeId, ...values, updatedAt: draft.context.timestamp });
  };
}

export function deleteNonWorkingRange(rangeId: string): Command {
  return (draft) => draft.delete('nonWorkingDays', rangeId);
}
