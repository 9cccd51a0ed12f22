import { SearchXIcon } from '@/theme/icons';

import { StateMessage } from './StateMessage';

export function NothingFound({ description }: { description: string }) {
  return (
    <StateMessage
      icon={SearchXIcon}
      tone="neutral"
      title="Nothing found"
      description={description}
    />
  );
}
