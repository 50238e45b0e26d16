import { useController } from 'react-hook-form';

import { useLocale } from '@/contexts/LocaleContext';
import type { ValidationKey } from '@/locales/types';

interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  /** The translated validation message. */
  error: string | undefined;
}

/** Binds to one field of the enclosing FormSheet. */
export function useField<Value>(name: string): FormField<Value> {
  const { field, fieldState } = useController({ name });
  const { t } = useLocale();
  const errorKey = fieldState.error?.message as ValidationKey | undefined;
  return { value: field.value, setValue: field.onChange, error: errorKey && t(`validation.${errorKey}`) };
}
