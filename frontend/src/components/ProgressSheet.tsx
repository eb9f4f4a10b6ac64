import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Progress } from '../domain/progress';
import { createStyles } from '../theme/createStyles';
import { Button } from './Button';
import { Sheet, SheetSection } from './Sheet';
import { Text } from './Text';

export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

/** Blocks the screen during a long operation. Closing it cancels the operation. */
export function ProgressSheet({
  title,
  progress,
  onCancel,
}: {
  title: string;
  progress: Progress;
  onCancel: () => void;
}) {
  return (
    <Sheet title={title} onClose={onCancel} ignoresBackdropPress>
      <SheetSection>
        <Text color="onSurfaceVariant">{progress.label}</Text>
        {progress.fraction === null ? (
          <ActivityIndicator aria-label={progress.label} />
        ) : (
          <ProgressBar fraction={progress.fraction} />
        )}
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </SheetSection>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.primaryContainer, overflow: 'hidden' },
  fill: { height: spacing.small, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
