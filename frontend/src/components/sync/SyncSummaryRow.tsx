import type { SyncSummary } from '../../domain/syncStatusText';
import { Row } from '../Row';
import { SUMMARY_STYLES } from './summaryStyles';

export function SyncSummaryRow({ summary, onPress }: { summary: SyncSummary; onPress?: () => void }) {
  const { kind, title, explanation, lastSyncText } = summary;
  return (
    <Row
      {...SUMMARY_STYLES[kind]}
      title={title}
      subtitle={explanation ?? lastSyncText}
      caption={explanation && lastSyncText}
      onPress={onPress}
    />
  );
}
