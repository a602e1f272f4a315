import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorState } from '@/components/common/ErrorState';
import { ScrollBody } from '@/components/common/ScrollBody';

interface FatalErrorScreenProps {
  cause: 'startup' | 'crash';
  onRetry: () => void;
}

export function FatalErrorScreen({ cause, onRetry }: FatalErrorScreenProps): ReactElement {
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollBody>
        <ErrorState cause={cause} onRetry={onRetry} />
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
