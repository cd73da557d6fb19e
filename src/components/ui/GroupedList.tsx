import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, type FlatListProps, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme/theme';
import { Box, Row } from './Box';
import { Divider } from './Card';
import { Text } from './Text';

export interface ListGroup<Item> {
  key: string;
  /** A function defers the formatting of a title until it scrolls into view. */
  title?: string | (() => string);
  detail?: string;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  groups: readonly ListGroup<Item>[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  header?: ReactNode;
  emptyState?: ReactElement;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** A group title when item is undefined. */
interface Cell<Item> {
  group: ListGroup<Item>;
  item?: Item;
}

type ListContent<Item> = Pick<FlatListProps<Cell<Item>>, 'keyExtractor' | 'renderItem'> & {
  data: Cell<Item>[];
};

const RENDERED_SCREEN_COUNT = 5;
/** The list gets this many cells at first, and as many more each time its end comes near. */
const CELL_BATCH_SIZE = 60;

/** A virtualized list whose groups are drawn as cards. Items are objects. */
export function GroupedList<Item extends object>({
  groups,
  getKey,
  renderItem,
  header,
  emptyState,
  refreshControl,
}: GroupedListProps<Item>): ReactElement {
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [cellLimit, setCellLimit] = useState(CELL_BATCH_SIZE);
  const content = useMemo(
    (): ListContent<Item> => ({
      data: listCells(groups, cellLimit),
      keyExtractor: ({ group, item }) => (item ? getKey(item) : `title:${group.key}`),
      renderItem: ({ item: cell }) => <ListCell cell={cell} renderItem={renderItem} />,
    }),
    [groups, cellLimit, getKey, renderItem],
  );
  // Rows render in the background, so that the header answers a tap or a keystroke first.
  const deferredContent = useDeferredValue(content, { ...content, data: [] });
  return (
    <FlatList
      {...deferredContent}
      windowSize={RENDERED_SCREEN_COUNT}
      removeClippedSubviews={false}
      onEndReached={() => setCellLimit(deferredContent.data.length + CELL_BATCH_SIZE)}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <Box gap="m" pt="xs" pb={header ? 'm' : 'none'}>
          {header}
        </Box>
      }
      ListEmptyComponent={content.data.length === 0 ? emptyState : undefined}
      contentContainerStyle={{ paddingHorizontal: spacing.l, paddingBottom: spacing.xxl + insets.bottom }}

      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    />
  );
}

/** Stops at cellLimit, so that a keystroke does not build thousands of cells. */
function listCells<Item>(groups: readonly ListGroup<Item>[], cellLimit: number): Cell<Item>[] {
  const cells: Cell<Item>[] = [];
  for (const group of groups) {
    if (cells.length >= cellLimit) {
      break;
    }
    const items = group.items.slice(0, cellLimit - cells.length);
    if (group.title && items.length > 0) {
      cells.push({ group });
    }
    items.forEach(item => cells.push({ group, item }));
  }
  return cells;
}

/** A component, so that its content is memoized when FlatList renders every cell again. */
function ListCell<Item>({
  cell: { group, item },
  renderItem,
}: {
  cell: Cell<Item>;
  renderItem(item: Item): ReactNode;
}): ReactElement {
  if (!item) {
    return <GroupTitle group={group} />;
  }
  return (
    <CardSlice isFirst={item === group.items[0]} isLast={item === group.items.at(-1)}>
      {renderItem(item)}
    </CardSlice>
  );
}

function GroupTitle({ group }: { group: ListGroup<unknown> }): ReactElement {
  return (
    <Row pt="xs" pb="s">
      <Text role="heading" variant="label" flex={1}>
        {typeof group.title === 'function' ? group.title() : group.title}
      </Text>
      {Boolean(group.detail) && (
        <Text variant="captionStrong" color="primary">
          {group.detail}
        </Text>
      )}
    </Row>
  );
}

function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const topRadius = isFirst ? 'card' : 'none';
  const bottomRadius = isLast ? 'card' : 'none';
  return (
    <Box
      px="l"
      mb={isLast ? 'm' : 'none'}
      bg="surface"
      borderColor="border"
      borderWidth={1}
      borderTopWidth={isFirst ? 1 : 0}
      borderBottomWidth={isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Divider />}
      {children}
    </Box>
  );
}
