import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../store/toast';
import { radius, shadow, space, useTheme } from '../../theme';
import Icon from '../Icon';
import Stack from '../Stack';
import Text from '../Text';

const BASE_MS = 2000;
const MS_PER_CHARACTER = 45;

/** At the top, where no keyboard can cover it. */
export default function Toast(): ReactNode {
  const { toast } = useToast();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToast.setState({ toast: undefined }),
      BASE_MS + toast.message.length * MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const good = toast.tone === 'success';
  return (
    <View style={[styles.dock, { top: top + space.sm }]}>
      <Stack
        row
        gap="sm"
        role="alert"
        style={[styles.toast, { backgroundColor: good ? colors.green : colors.red }]}
      >
        <Icon name={good ? 'circleCheck' : 'circleAlert'} color="white" />
        <Text variant="smallLabel" color="white">
          {toast.message}
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { maxWidth: '100%', padding: space.md, borderRadius: radius.sm, boxShadow: shadow },
});
