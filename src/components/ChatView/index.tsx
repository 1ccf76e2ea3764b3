import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Loading } from '../../hooks/queries/loading';
import { pageWidth, space, themedStyles } from '../../theme';
import Loaded from '../Loaded';
import { useScrollProps } from '../Screen/useScrollProps';
import Stack from '../Stack';

interface Props<Item> {
  /** Oldest first. */
  query: Loading<Item[]>;
  /** Shown while there is nothing yet. */
  welcome: ReactNode;
  composer: ReactNode;
  onTopReached(): void;
  children(item: Item): ReactElement;
}

function Standby({ children }: PropsWithChildren): ReactNode {
  return <ScrollView {...useScrollProps('lg')}>{children}</ScrollView>;
}

/** The body of a `fixed` screen for any conversation, with people or with the coach. */
export default function ChatView<Item extends { id: string }>({
  query,
  welcome,
  composer,
  onTopReached,
  children,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.ground}>
      {query.data?.length ? (
        <FlatList
          inverted
          tabIndex={0}
          data={[...query.data].reverse()}
          renderItem={({ item }) => children(item)}
          onEndReached={onTopReached}
          onEndReachedThreshold={0.5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      ) : (
        <Standby>
          <Loaded query={query}>{() => welcome}</Loaded>
        </Standby>
      )}
      <View style={[styles.dock, { paddingBottom: bottom + space.sm }]}>
        <Stack gap="sm" style={pageWidth}>
          {composer}
        </Stack>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.sunken },
  messages: { ...pageWidth, gap: space.sm, padding: space.md },
  dock: {
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
