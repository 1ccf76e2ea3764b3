import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import PdfView from 'react-native-pdf';
import type { ViewerProps } from '../viewers';

export function Pdf({ uri, label, onError }: ViewerProps): ReactElement {
  return (
    <View aria-label={label} style={styles.fill}>
      <PdfView
        source={{ uri }}
        trustAllCerts={false}
        renderActivityIndicator={() => <ActivityIndicator />}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
