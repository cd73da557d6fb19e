import { type ReactElement, type ReactNode, useState } from 'react';

import { NoSearchResults } from '../common/EmptyState';
import { Box, GroupedList, Sheet } from '../ui';
import { SearchField } from './SearchField';

const MAX_QUERY_LENGTH = 120;

interface SearchSheetProps<Item> {
  title: string;
  placeholder: string;
  listItems(query: string): readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  onClose(): void;
}

/** A sheet for picking one item from a long list. */
export function SearchSheet<Item extends object>({
  title,
  placeholder,
  listItems,
  getKey,
  renderItem,
  onClose,
}: SearchSheetProps<Item>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchResults
        placeholder={placeholder}
        listItems={listItems}
        getKey={getKey}
        renderItem={renderItem}
      />
    </Sheet>
  );
}

function SearchResults<Item extends object>({
  placeholder,
  listItems,
  ...list
}: Omit<SearchSheetProps<Item>, 'title' | 'onClose'>): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      <Box px="l" pb="s">
        <SearchField
          placeholder={placeholder}
          value={query}
          onChange={setQuery}
          maxLength={MAX_QUERY_LENGTH}
        />
      </Box>
      <GroupedList
        groups={[{ key: 'results', items: listItems(query) }]}
        emptyState={<NoSearchResults query={query} />}
        {...list}
      />
    </>
  );
}
