import { radii } from '@/theme/metrics';

import { Column } from './Layout';
import { Placeholder, PlaceholderBlock } from './Placeholder';

const FIELD_HEIGHTS = [52, 176, 132];

export function FormPlaceholder() {
  return (
    <Placeholder>
      <Column gap="lg" gutter>
        {FIELD_HEIGHTS.map((height) => (
          <PlaceholderBlock key={height} height={height} radius={radii.lg} />
        ))}
      </Column>
    </Placeholder>
  );
}
