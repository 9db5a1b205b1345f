import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import { Card } from './Card';
import { Separator } from './Separator';

/** A card with a hairline between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
