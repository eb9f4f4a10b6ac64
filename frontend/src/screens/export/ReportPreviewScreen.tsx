import { useState } from 'react';
import { View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { usePdfActions } from '../../hooks/usePdfActions';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeTypes';
import { createStyles } from '../../theme/createStyles';

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>) {
  const { path, missingPhotoCount } = route.params;
  const styles = useStyles();
  const { PdfViewer, fileStore } = useServices();
  const { formatCount } = useFormatters();
  const { printPdf, sharePdf } = usePdfActions();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  return (
    <Screen title="Build report">
      {missingPhotoCount > 0 && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="images-outline"
            message={`Left out ${formatCount(missingPhotoCount, 'photo')} that this phone doesn’t have or can’t open.`}
          />
        </View>
      )}
      <View style={styles.viewer}>
        {hasViewerFailed ? (
          <EmptyState
            icon="alert-circle-outline"
            title="The preview didn’t open"
            action={{ label: 'Try again', icon: 'refresh', onPress: () => setHasViewerFailed(false) }}
          />
        ) : (
          <PdfViewer uri={fileStore.getUri(path)} onError={() => setHasViewerFailed(true)} />
        )}
      </View>
      <BottomBar
        secondaryAction={{ label: 'Print', icon: 'print-outline', onPress: () => printPdf(path) }}
        primaryAction={{ label: 'Share', icon: 'share-outline', onPress: () => sharePdf(path) }}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  notice: { padding: spacing.medium },
  viewer: { flex: 1, backgroundColor: colors.surfaceVariant },
}));
