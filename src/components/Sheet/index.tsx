import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageWidth, radius, space, themedStyles, useTheme } from '../../theme';
import IconButton from '../IconButton';
import Stack from '../Stack';
import Text from '../Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A bottom sheet, open for as long as it is mounted. */
export default function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const motionMs = useTheme().reducedMotion ? 1 : 220;
  return (
    <Modal
      isVisible
      aria-label={title}
      style={styles.modal}
      statusBarTranslucent
      deviceHeight={useSafeAreaFrame().height}
      backdropOpacity={0.6}
      animationInTiming={motionMs}
      backdropTransitionInTiming={motionMs}
      useNativeDriver
      useNativeDriverForBackdrop
      // The library's own backdrop is a nameless stop for screen readers.
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.dock, { paddingTop: insets.top + space.xl }]}
      >
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
          >
            <Stack row justify="space-between" style={styles.top}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <IconButton icon="x" label={t('common.close')} onPress={onClose} />
            </Stack>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, stacked }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.black },
  top: { marginRight: -space.md },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...pageWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  content: {
    gap: space.lg,
    paddingTop: space.md,
    paddingHorizontal: stacked ? space.lg : space.xl,
  },
}));
