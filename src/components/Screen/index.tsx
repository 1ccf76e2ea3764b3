import { useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageWidth, space, themedStyles } from '../../theme';
import Gradient from '../Gradient';
import NetworkBanner from '../NetworkBanner';
import Stack from '../Stack';
import Header, { type HeaderProps } from './Header';
import { useScrollProps } from './useScrollProps';

interface Props extends PropsWithChildren, HeaderProps {
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  navyFooter?: boolean;
  /** Drops the yellow wash, for long reading. */
  plain?: boolean;
  /** For children that scroll by themselves. */
  fixed?: boolean;
  /** A change of page scrolls back to the top. */
  page?: string | number;
  onRefresh?(): Promise<unknown>;
}

export default function Screen({
  footer,
  navyFooter,
  plain,
  fixed,
  page,
  onRefresh,
  children,
  ...header
}: Props): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    if (page !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [page]);
  const scrollProps = useScrollProps('xl', onRefresh);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      {!plain && <Gradient name="wash" />}
      <Header {...header} />
      <NetworkBanner />
      {fixed ? (
        <Stack grow gap="none">
          {children}
        </Stack>
      ) : (
        <ScrollView ref={scroller} {...scrollProps}>
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View
          style={[styles.footer, navyFooter && styles.navy, { paddingBottom: bottom + space.md }]}
        >
          <Stack gap="sm" style={pageWidth}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  navy: { borderTopColor: colors.navy, backgroundColor: colors.navy },
}));
