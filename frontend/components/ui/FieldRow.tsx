import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconProps } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export type FieldRowProps = IconProps & { title: string; children: ReactNode };

/** A form row: an icon and a title, with the control at the end. */
export function FieldRow({ title, children, ...iconProps }: FieldRowProps) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon size="md" color="textSecondary" {...iconProps} />
      <Column fill>
        <Text variant="largeStrong">{title}</Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 54 } });
