import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

/** `text` is what the field shows. `query` is trimmed and debounced, and clears at once. */
export function useSearchText() {
  const [text, setText] = useState('');
  return { text, setText, query: useDebouncedValue(text.trim()) };
}
