import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { FolderOverview } from '../../components/photos/FolderOverview';
import { PhotoBrowser } from '../../components/photos/PhotoBrowser';
import { PhotoImportSheets } from '../../components/photos/PhotoImportSheets';
import { useLayout } from '../../hooks/useLayout';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import type { ProjectTabProps } from '../../navigation/routeTypes';

export function PhotosScreen({ projectId }: ProjectTabProps) {
  const navigation = useNavigation();
  const { isSingleColumn } = useLayout();
  const [view, setView] = useState<'folders' | 'timeline'>('folders');
  const photoImport = usePhotoImport({ projectId, target: { type: 'project', id: projectId } });
  const compareAction = {
    label: 'Compare',
    icon: 'git-compare-outline',
    onPress: () => navigation.navigate('ComparePicker', { projectId }),
  } as const;

  const header = (
    <ChipGroup>
      <Chip label="Folders" isSelected={view === 'folders'} onPress={() => setView('folders')} />
      <Chip label="Timeline" isSelected={view === 'timeline'} onPress={() => setView('timeline')} />
      <View style={styles.compare}>
        {isSingleColumn ? (
          <IconButton {...compareAction} color="primary" isOutlined />
        ) : (
          <Chip {...compareAction} role="button" />
        )}
      </View>
    </ChipGroup>
  );

  return (
    <>
      {view === 'folders' ? (
        <>
          <FolderOverview projectId={projectId} header={header} />
          <FloatingButton {...photoImport.addAction} />
        </>
      ) : (
        <PhotoBrowser
          scope={{ projectId, folderId: null }}
          header={header}
          addAction={photoImport.addAction}
          emptyState={
            <EmptyState
              icon="calendar-outline"
              title="No photos yet"
              message="Every photo of this build lines up here, month by month."
            />
          }
        />
      )}
      <PhotoImportSheets photoImport={photoImport} />
    </>
  );
}

const styles = StyleSheet.create({ compare: { marginLeft: 'auto' } });
