import { StyleSheet, View } from 'react-native';

import type { SyncStatus } from '../../domain/syncStatus';
import { useSyncSummary } from '../../hooks/useSync';
import { Card } from '../Card';
import { IconSquare } from '../IconSquare';
import { ProgressBar } from '../ProgressSheet';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';
import { SUMMARY_STYLES } from './summaryStyles';

export function SyncStatusCard({ status }: { status: SyncStatus }) {
  const { kind, title, explanation, lastSyncText, fraction } = useSyncSummary(status);
  return (
    <Card isPadded>
      <HorizontalStack gap="medium">
        <IconSquare {...SUMMARY_STYLES[kind]} size="thumbnail" />
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="detail" color="onSurfaceVariant">
            {lastSyncText}
          </Text>
        </View>
      </HorizontalStack>
      {fraction !== undefined && <ProgressBar fraction={fraction} />}
      {explanation ? <Text>{explanation}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
