import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { ListQuery } from '../../hooks/queries/useApiQuery';
import Button from '../Button';
import Loaded from '../Loaded';
import { useScrollProps } from '../Screen/useScrollProps';

interface Props<Item> {
  query: ListQuery<Item>;
  /** Shown while the query has nothing, such as what the phone already holds. */
  fallback?: Item[];
  header?: ReactElement;
  empty: ReactElement;
  onRefresh?(): Promise<unknown>;
  children(item: Item): ReactElement;
}

/** The body of a `fixed` screen that lists a paged route. */
export default function PagedList<Item extends { id: string | number }>({
  query,
  fallback,
  header,
  empty,
  onRefresh = query.refetch,
  children,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  return (
    <FlatList
      {...useScrollProps('md', onRefresh)}
      data={query.data ?? fallback}
      keyExtractor={item => String(item.id)}
      renderItem={({ item }) => children(item)}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={query.hasNextPage && !query.error ? loadMore : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            look="plain"
            label={t('common.more')}
            busy={query.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
    />
  );
}
