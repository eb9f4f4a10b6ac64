import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../components/EmptyState';
import { Text } from '../components/Text';
import { getUserMessage } from '../domain/errors';
import { createStyles } from '../theme/createStyles';

interface FatalErrorScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function FatalErrorScreen({ title, error, onRetry }: FatalErrorScreenProps) {
  const styles = useStyles();
  const advice = getUserMessage(error, 'Try again, or restart your phone.');
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="warning-outline"
        title={title}
        message={`${advice} Nothing has been deleted, so don’t uninstall the app.`}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
      <Text variant="caption" color="onSurfaceVariant" selectable numberOfLines={6} style={styles.details}>
        {String(error)}
      </Text>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  details: { padding: spacing.large, textAlign: 'center' },
}));
