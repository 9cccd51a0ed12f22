import { useState } from 'react';

import type { MonthStats } from '@/services/api/generated';
import { formatQuantity, formatNumber, joinLabels } from '@/utils/format';

import { BarChart } from './BarChart';
import { CHART_HEIGHT, ChartPanel, formatMonthName, MonthAxis } from './ChartPanel';

export function MonthlyLogsPanel({ months }: { months: MonthStats[] }) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const counts = months.map((month) => month.log_count);
  const descriptions = months.map(
    (month) => `${formatMonthName(month)}: ${formatQuantity(month.log_count, 'log')}`,
  );
  const total = counts.reduce((sum, count) => sum + count, 0);
  return (
    <ChartPanel
      title="Logs per month"
      caption={
        selectedIndex === null ? `${formatNumber(total)} in 12 months` : descriptions[selectedIndex]
      }
    >
      <BarChart
        values={counts}
        height={CHART_HEIGHT}
        summary={joinLabels(...descriptions)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <MonthAxis months={months} selectedIndex={selectedIndex} />
    </ChartPanel>
  );
}
