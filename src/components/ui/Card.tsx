import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...viewProps }: ViewProps): ReactElement {
  return (
    <View className={`rounded-card border border-border bg-surface ${className}`} {...viewProps} />
  );
}

function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card className="px-4 py-0.5">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `ListCard` whose rows are separate items of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View
      className={`border-x border-border bg-surface px-4 ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
