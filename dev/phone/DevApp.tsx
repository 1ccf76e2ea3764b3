import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import App from '../../App';
import type { PhoneParts } from '../../src/services/phone';

interface Outbox {
  items: { to: string; text: string }[];
}

/** The app, with each sign-in code shown over it as an SMS notification would be. */
export default function DevApp(parts: PhoneParts): ReactNode {
  const { http } = parts.server;
  const [message, setMessage] = useState<string>();

  useEffect(() => {
    const watcher = http.interceptors.response.use(async reply => {
      const { sentTo } = (reply.data ?? {}) as { sentTo?: string };
      if (sentTo) {
        const { data } = await http.get<Outbox>('/dev/outbox');
        setMessage(data.items.find(({ to }) => to === sentTo)?.text);
      } else if (reply.status === 200 && String(reply.config.data).includes('"code"')) {
        setMessage(undefined);
      }
      return reply;
    });
    return () => http.interceptors.response.eject(watcher);
  }, [http]);

  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
      setKeyboardHeight(endCoordinates.height),
    );
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.phone}>
      <App {...parts} />
      {message ? (
        <Text
          style={[styles.notification, { marginBottom: keyboardHeight }]}
          onPress={() => setMessage(undefined)}
        >{`Dev outbox\n${message}`}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1 },
  notification: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 96,
    padding: 16,
    borderRadius: 16,
    fontSize: 16,
    color: 'white',
    backgroundColor: '#1F1E1D',
  },
});
