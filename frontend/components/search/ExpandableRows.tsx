import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';

/** Shows the first `collapsedCount` rows, so that the next section needs little scrolling. */
export function ExpandableRows({
  collapsedCount,
  children,
}: {
  collapsedCount: number;
  children: ReactElement[];
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || children.length <= collapsedCount) return children;
  return (
    <>
      {children.slice(0, collapsedCount)}
      <TextButton
        title={`Show ${children.length - collapsedCount} more`}
        onPress={() => setIsExpanded(true)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
