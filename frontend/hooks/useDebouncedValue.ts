import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 400;

/** Follows `value` after a pause in typing. An empty `value` applies at once. */
export function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  if (value === '' && debouncedValue !== '') setDebouncedValue('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
