import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { InlineLink } from '@/components/ui/InlineLink';
import { Column } from '@/components/ui/Layout';
import { Placeholder, PlaceholderBlock } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/theme/metrics';
import { splitLinks, truncateAtWord } from '@/utils/text';

// Two lines of body text hold about one character per 4.5 points of width, leaving room for "More".
const EXCERPT_CHARACTERS_PER_POINT = 1 / 4.5;
const MAX_EXCERPT_WIDTH = 96;

/** A podcast's or episode's description: an excerpt that expands to paragraphs with links. */
export function Description({
  text,
  isLoading,
}: {
  text: string | null | undefined;
  isLoading: boolean;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { width } = useWindowDimensions();
  if (text === undefined && isLoading) return <DescriptionPlaceholder />;
  if (!text) return null;

  const singleLine = text.replace(/\s+/g, ' ');
  const excerpt = truncateAtWord(
    singleLine,
    Math.min(width * EXCERPT_CHARACTERS_PER_POINT, MAX_EXCERPT_WIDTH),
  );
  if (excerpt !== singleLine && !isExpanded) {
    return (
      <Touchable
        label={`${excerpt} More`}
        aria-expanded={false}
        onPress={() => setIsExpanded(true)}
      >
        <Text color="textSecondary" paragraph>
          {excerpt}{' '}
          <Text variant="bodyStrong" color="accentText">
            More
          </Text>
        </Text>
      </Touchable>
    );
  }
  return (
    <Column>
      <Column gap="sm">
        {text.split('\n\n').map((paragraph, paragraphIndex) => (
          <Text key={paragraphIndex} color="textSecondary" paragraph>
            {splitLinks(paragraph).map((segment, index) =>
              segment.isLink ? <InlineLink key={index} url={segment.text} /> : segment.text,
            )}
          </Text>
        ))}
      </Column>
      {isExpanded && <TextButton title="Less" aria-expanded onPress={() => setIsExpanded(false)} />}
    </Column>
  );
}

function DescriptionPlaceholder() {
  return (
    <Placeholder>
      <Column gap="sm" style={styles.placeholder}>
        <PlaceholderBlock />
        <PlaceholderBlock width="70%" />
      </Column>
    </Placeholder>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
