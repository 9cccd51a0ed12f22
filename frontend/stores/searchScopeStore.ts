import { create } from 'zustand';

export type SearchScope = 'podcasts' | 'people';

/** The selected segment of Search. Other screens set it before they open that tab. */
export const useSearchScopeStore = create<{ scope: SearchScope }>(() => ({ scope: 'podcasts' }));

export function setSearchScope(scope: SearchScope): void {
  useSearchScopeStore.setState({ scope });
}
