import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import type { DateOrder } from '@/domain/import/dateText';
import type { AmbiguousDate } from '@/domain/import/importSource';
import { useDateFormatter } from '@/state/dateContext';

const OPTIONS = [
  { order: 'monthFirst', description: 'Month, then day' },
  { order: 'dayFirst', description: 'Day, then month' },
] as const;

interface DateOrderQuestionProps {
  ambiguousDate: AmbiguousDate;
  selectedOrder: DateOrder | null;
  onAnswer: (order: DateOrder) => void;
}

export function DateOrderQuestion({
  ambiguousDate,
  selectedOrder,
  onAnswer,
}: DateOrderQuestionProps): ReactElement {
  const { formatDate } = useDateFormatter();

  return (
    <Section title={`Which day is ${ambiguousDate.example}?`}>
      <AppText color="textMuted" className="px-1">
        The dates in this file can be read both ways.
      </AppText>
      <View collapsable={false} role="radiogroup" aria-label="Date order">
        <ListCard>
          {OPTIONS.map(({ order, description }) => {
            const title = formatDate(ambiguousDate[order], 'long');
            const isSelected = order === selectedOrder;
            return (
              <Touchable
                key={order}
                role="radio"
                label={title}
                aria-checked={isSelected}
                onPress={() => onAnswer(order)}
              >
                <ListRow
                  icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  tone={isSelected ? 'primary' : 'neutral'}
                  title={title}
                  description={description}
                  isDecorative
                />
              </Touchable>
            );
          })}
        </ListCard>
      </View>
    </Section>
  );
}
