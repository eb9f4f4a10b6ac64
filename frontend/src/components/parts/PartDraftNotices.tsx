import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useResumablePartDrafts } from '../../hooks/usePartDrafts';
import { createStyles } from '../../theme/createStyles';
import { Notice } from '../Notice';

/** Offers to reopen each part form that was left unsaved when the app was killed. */
export function PartDraftNotices() {
  const styles = useStyles();
  const navigation = useNavigation();
  const drafts = useResumablePartDrafts().data ?? [];
  return drafts.map(({ projectId, partId, formValues }) => (
    <View key={partId ?? projectId} style={styles.notice}>
      <Notice
        icon="create-outline"
        message={
          formValues.name.trim()
            ? `“${formValues.name.trim()}” isn’t saved yet.`
            : 'A part you started isn’t saved yet.'
        }
        action={{
          label: 'Continue editing',
          onPress: () => navigation.navigate('PartForm', { projectId, partId: partId ?? undefined }),
        }}
      />
    </View>
  ));
}

const useStyles = createStyles(({ spacing }) => ({ notice: { marginBottom: spacing.medium } }));
