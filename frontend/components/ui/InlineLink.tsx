import { StyleSheet } from 'react-native';

import { openLink } from '@/services/platform/links';
import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

import { Text } from './Text';

type Props = { url: string; title?: string; variant?: TextVariant; color?: ColorName };

/** A link inside a sentence. */
export function InlineLink({ url, title = url, variant, color = 'accentText' }: Props) {
  return (
    <Text
      role="link"
      variant={variant}
      color={color}
      onPress={() => openLink(url)}
      style={styles.link}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
