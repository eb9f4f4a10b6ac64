import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { QueryState } from '../hooks/useDatabaseQuery';
import { createStyles } from '../theme/createStyles';
import { EmptyState } from './EmptyState';

/** Most reads finish within this delay, so the spinner does not flash. */
const SPINNER_DELAY_MS = 200;

export function LoadingState() {
  const styles = useStyles();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View testID="loading-state" style={styles.loading}>
      {isSpinnerVisible && <ActivityIndicator aria-label="Loading" size="large" />}
    </View>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, its error state with a retry, or `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  // Data wins over a failed reload, which must not unmount a form that is being edited.
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This didn’t load"
      message="Your records are safe."
      action={{ label: 'Try again', icon: 'refresh', onPress: query.refetch }}
    />
  );
}

/** Shown by a detail screen whose record is gone. `recordLabel` is lower case, such as "part". */
export function DeletedState({ recordLabel }: { recordLabel: string }) {
  return (
    <EmptyState
      icon="trash-outline"
      title={`This ${recordLabel} was deleted`}
      message="Look for it in Settings, under Trash."
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.huge },
}));
