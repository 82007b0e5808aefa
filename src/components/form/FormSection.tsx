import type {PropsWithChildren, ReactElement, ReactNode} from 'react';

import {Divider} from '../Divider';
import {Column, Row} from '../Stack';
import {Text} from '../Text';

interface FormSectionProps extends PropsWithChildren {
  title: string;
  description?: string;
  /** A control at the right of the title. */
  action?: ReactNode;
}

/** A titled group of fields, below a divider. */
export function FormSection({
  title,
  description,
  action,
  children,
}: FormSectionProps): ReactElement {
  return (
    <Column role="group" aria-label={title}>
      <Divider />
      <Row>
        <Column flex={1} gap="none">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description ? <Text variant="caption">{description}</Text> : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
