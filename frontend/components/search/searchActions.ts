import { openSearch } from '@/hooks/useAppNavigation';
import { SearchIcon, UserPlusIcon } from '@/theme/icons';

// The actions with which empty states lead to Search.
export const FIND_EPISODE_ACTION = {
  title: 'Find an episode',
  icon: SearchIcon,
  onPress: () => openSearch('podcasts'),
};
export const FIND_PEOPLE_ACTION = {
  title: 'Find people',
  icon: UserPlusIcon,
  onPress: () => openSearch('people'),
};
