import type { ReactNode } from 'react';

import { radii } from '@/theme/metrics';

import { Column } from './Layout';
import { Placeholder, PlaceholderBlock } from './Placeholder';

type Props = { heights: number[]; header?: ReactNode };

export function PanelsPlaceholder({ heights, header }: Props) {
  return (
    <Placeholder>
      <Column gap="lg" gutter>
        {header}
        {heights.map((height, index) => (
          <PlaceholderBlock key={index} height={height} radius={radii.lg} />
        ))}
      </Column>
    </Placeholder>
  );
}
