import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card, CARD_PADDING } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={CARD_PADDING} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
