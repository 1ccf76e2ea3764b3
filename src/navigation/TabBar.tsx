import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import CountBadge from '../components/CountBadge';
import Icon, { type IconName } from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { useAccount } from '../hooks/useAccount';
import { details } from '../i18n/format';
import { pageWidth, radius, space, TAB_BAR_HEIGHT, themedStyles, typography } from '../theme';
import type { TabRoutes } from './routes';

const DISC = 54;

const icons: Record<keyof TabRoutes, IconName> = {
  Learn: 'bookOpen',
  Guidance: 'compass',
  School: 'idCard',
  Children: 'users',
  Chat: 'messageCircle',
  Me: 'user',
};

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = useStore(useAccount().chat.state, chat => chat.unread);
  const inset = useWindowDimensions().width < 360 ? space.xs : space.md;
  return (
    <View
      style={[
        styles.dock,
        {
          paddingBottom: insets.bottom + space.sm,
          paddingLeft: insets.left + inset,
          paddingRight: insets.right + inset,
        },
      ]}
    >
      <View style={styles.floor} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          const count = name === 'Chat' ? unread : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              aria-label={details(
                t(`common.tabs.${name}`),
                count > 0 && t('chat.unread', { count }),
              )}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={active && styles.disc}>
                <Icon name={icons[name]} size={24} color={active ? 'inverse' : 'muted'} />
                <CountBadge count={count} style={styles.badge} />
              </View>
              {!active && (
                <Text color="muted" centered numberOfLines={2} style={styles.label}>
                  {t(`common.tabs.${name}`)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dock: { position: 'absolute', bottom: 0, width: '100%' },
  // Hides the scraps of text that would show under the floating bar.
  floor: {
    position: 'absolute',
    top: TAB_BAR_HEIGHT / 2,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.page,
  },
  badge: { position: 'absolute', top: -6, right: -12 },
  bar: {
    ...pageWidth,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.16)',
  },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: DISC, alignItems: 'center', gap: 2 },
  // Like the systems' own tab bars, it keeps its size when text grows.
  label: { ...typography.tag, maxWidth: 76, lineHeight: 15, letterSpacing: -0.3 },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
}));
