import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

interface CardProps {
  /** Gold border and tint, for something that awaits the user. */
  highlighted?: boolean;
  /** Omits the padding and gap, for content that reaches the edges. */
  flush?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ highlighted = false, flush = false, className, children }: CardProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card border',
        highlighted ? 'border-primary bg-highlight' : 'border-border bg-card',
        !flush && 'gap-3 p-4',
        className,
      )}
    >
      {children}
    </View>
  );
}

/** A card of rows with a divider between them. Omit a row with `&&`, not by rendering null. */
export function ListCard({ highlighted, children }: Pick<CardProps, 'highlighted' | 'children'>) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card flush highlighted={highlighted} className="px-4 py-1">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListCardItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualised list, drawn so that the rows together look like a `ListCard`. */
export function ListCardItem({ index, itemCount, children }: ListCardItemProps) {
  return (
    <View
      className={clsx(
        'border-x border-border bg-card px-4',
        index === 0 && 'rounded-t-card border-t pt-1',
        index === itemCount - 1 && 'rounded-b-card border-b pb-1',
      )}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
