import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageWidth, scaledType, space, themedStyles, useTheme } from '../../theme';
import IconButton from '../IconButton';
import Stack from '../Stack';
import Text from '../Text';

// The header never scrolls away, so it leaves the largest text to the content.
const LARGEST_SCALE = 1.5;

export interface HeaderProps {
  /** Text, or a control that takes its place. */
  title?: ReactNode;
  actions?: ReactNode;
  onBack?(): void;
}

export default function Header({ title, actions, onBack }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  const variant = inTab ? 'title' : 'heading';
  const { fontSize, lineHeight } = scaledType(
    variant,
    Math.min(useTheme().textScale, LARGEST_SCALE),
  );
  const goBack = onBack ?? (!inTab && navigation.canGoBack() ? navigation.goBack : undefined);
  return (
    <View style={[{ paddingTop: useSafeAreaInsets().top }, !!title && styles.band]}>
      <Stack row gap="xs" style={[styles.bar, !goBack && styles.indented]}>
        {goBack && <IconButton icon="chevronLeft" label={t('common.back')} onPress={goBack} />}
        <Stack grow row>
          {typeof title === 'string' ? (
            <Text
              variant={variant}
              role="heading"
              numberOfLines={2}
              style={{ fontSize, lineHeight }}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </Stack>
        {actions}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: { borderBottomWidth: 1, borderBottomColor: colors.rule, backgroundColor: colors.washTop },
  bar: { ...pageWidth, minHeight: 60, padding: space.sm },
  indented: { paddingLeft: space.lg },
}));
