import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

import { Text } from './Text';
import { Touchable, type TitledControlProps } from './Touchable';

type Props = TitledControlProps & { variant?: TextVariant; color?: ColorName };

export function TextButton({
  title,
  label = title,
  variant = 'bodyStrong',
  color = 'accentText',
  ...props
}: Props) {
  return (
    <Touchable label={label} {...props}>
      <Text variant={variant} color={color} compact>
        {title}
      </Text>
    </Touchable>
  );
}
