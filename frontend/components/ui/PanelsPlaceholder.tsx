import { radii } from '@/theme/metrics';

import { Column } from './Layout';
import { Placeholder, PlaceholderBlock } from './Placeholder';

export function PanelsPlaceholder({ heights }: { heights: number[] }) {
  return (
    <Placeholder>
      <Column gap="lg" gutter>
        {heights.map((height, index) => (
          <PlaceholderBlock key={index} height={height} radius={radii.lg} />
        ))}
      </Column>
    </Placeholder>
  );
}
