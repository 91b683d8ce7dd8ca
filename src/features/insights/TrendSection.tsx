import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Entry } from '@/domain/journal';
import { formatAverage } from '@/domain/statistics/rounding';
import {
  computeTrend,
  listTrendRanges,
  type Trend,
  type TrendRange,
} from '@/domain/statistics/trend';
import { formatEntryCount } from '@/domain/text';
import { useDateFormatter, useToday } from '@/state/dateContext';

import { TrendChart } from './TrendChart';

const MIN_ENTRIES_FOR_TREND = 3;
const RANGE_LABELS: Record<TrendRange, string> = { 30: '30 days', 90: '90 days', 365: 'Year' };

function describeTrend({ days, summary }: Trend): string {
  const averages = days.map((day) => day.trailingAverage).filter((average) => average !== null);
  const first = formatAverage(averages[0] ?? 0);
  const last = formatAverage(averages.at(-1) ?? 0);
  const lowest = formatAverage(Math.min(...averages));
  const highest = formatAverage(Math.max(...averages));

  return `Over the last ${days.length} days, with ${formatEntryCount(summary.count)}, the 7-day average went from ${first} to ${last}, with a low of ${lowest} and a high of ${highest}.`;
}

function TrendFigure({ trend }: { trend: Trend }): ReactElement {
  const { formatDate } = useDateFormatter();

  return (
    <AccessibleGroup label={describeTrend(trend)} className="gap-1">
      <TrendChart days={trend.days} />
      <View className="flex-row justify-between pl-7">
        <AppText variant="dense" color="textMuted">
          {formatDate(trend.firstDate, trend.days.length === 365 ? 'medium' : 'monthDay')}
        </AppText>
        <AppText variant="dense" color="textMuted">
          Today
        </AppText>
      </View>
      <View className="flex-row items-center justify-center gap-2 pt-1">
        <View className="h-[2.5px] w-4 rounded-full bg-primary" />
        <AppText variant="caption" color="textMuted">
          7-day average
        </AppText>
      </View>
    </AccessibleGroup>
  );
}

export function TrendSection({ entries }: { entries: readonly Entry[] }): ReactElement {
  const today = useToday();
  const ranges = listTrendRanges(entries, today);
  const [selectedRange, setSelectedRange] = useState<TrendRange>(30);
  const range = ranges.includes(selectedRange) ? selectedRange : 30;
  const trend = useMemo(() => computeTrend(entries, today, range), [entries, today, range]);

  return (
    <Section title="Trend" detail={ranges.length === 1 ? 'Last 30 days' : undefined}>
      <Card className="gap-3 p-4">
        {ranges.length > 1 && (
          <SegmentedControl
            label="Trend range"
            options={ranges.map((value) => ({ value, label: RANGE_LABELS[value] }))}
            selectedValue={range}
            onChange={setSelectedRange}
          />
        )}
        {trend.summary.count >= MIN_ENTRIES_FOR_TREND ? (
          <TrendFigure trend={trend} />
        ) : (
          <AppText variant="label" color="textMuted" className="px-4 py-8 text-center">
            {`A trend shows here once the last ${range} days have ${MIN_ENTRIES_FOR_TREND} check-ins.`}
          </AppText>
        )}
      </Card>
    </Section>
  );
}
