import {Fragment, type ReactElement, useState} from 'react';

import {IconAvatar} from './Avatar';
import {Icon} from './Icon';
import {List} from './List';
import {ListRow} from './ListRow';
import {filterOptions, type Option} from './options';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Column} from './Stack';
import {Text} from './Text';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

interface SelectSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
  onClose(): void;
}

/** Lists `options`, with a search field when there are many. */
export function SelectSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: SelectSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState('');

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <ListRow
        title={option.label}
        subtitle={option.description}
        leading={option.icon && <IconAvatar icon={option.icon} />}
        trailing={
          isSelected && <Icon name="checkmark-circle" color="accentText" />
        }
        isSelected={isSelected}
        isDisabled={option.isDisabled}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Column>
          {options.length === 0 && (
            <Text color="textSecondary">
              There is nothing to choose from yet.
            </Text>
          )}
          {options.map(option => (
            <Fragment key={String(option.value)}>
              {renderOption(option)}
            </Fragment>
          ))}
        </Column>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} hasFixedHeight>
      <SearchField
        placeholder="Search"
        value={search}
        onChangeText={setSearch}
      />
      <List
        items={filterOptions(options, search)}
        getKey={option => String(option.value)}
        renderItem={renderOption}
        emptyState={{
          icon: 'search',
          title: 'No matches',
          message: 'Check the spelling, or try fewer letters.',
        }}
      />
    </Sheet>
  );
}
