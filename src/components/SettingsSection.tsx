import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import type {Tone} from '../theme/theme';
import {IconAvatar} from './Avatar';
import {Card} from './Card';
import {Divider} from './Divider';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {Column} from './Stack';
import {Text} from './Text';

/** A labelled card with a divider between its children. */
export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      <Text role="heading" variant="label">
        {title}
      </Text>
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface SettingsRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  /** Shown at the right. A wide control goes in `children`, below the text. */
  control?: ReactNode;
  onPress?(): void;
}

export function SettingsRow({
  icon,
  title,
  description,
  tone,
  control,
  onPress,
  children,
}: SettingsRowProps): ReactElement {
  return (
    <Column>
      <ListRow
        variant="plain"
        title={title}
        subtitle={description}
        leading={<IconAvatar icon={icon} tone={tone} />}
        trailing={control}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
      {children}
    </Column>
  );
}
