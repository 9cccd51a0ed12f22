import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Layout';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { MonthStats } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';

export const CHART_HEIGHT = 84;

export function ChartPanel({
  title,
  caption,
  children,
}: {
  title: string;
  caption?: string;
  children: ReactNode;
}) {
  return (
    <Panel role="region" aria-label={title}>
      <Row gap="sm" spaceBetween wrap>
        <Text role="heading" variant="largeStrong">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Row>
      <Column gap="xs">{children}</Column>
    </Panel>
  );
}

export function formatMonthName({ month }: MonthStats): string {
  return formatDate(month, 'MMM yyyy');
}

export function MonthAxis({
  months,
  selectedIndex,
}: {
  months: MonthStats[];
  selectedIndex: number | null;
}) {
  return (
    <Row aria-hidden>
      {months.map(({ month }, index) => (
        <Column key={month} fill>
          <Text
            variant="small"
            color={index === selectedIndex ? 'text' : 'textTertiary'}
            centered
            compact
          >
            {formatDate(month, 'MMMMM')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
