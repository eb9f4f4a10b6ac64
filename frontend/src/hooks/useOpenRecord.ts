import { useNavigation } from '@react-navigation/native';

import { getProjectId, type TypedRecord } from '../domain/records';

/** Returns a function that opens the screen that shows a record. */
export function useOpenRecord(): (target: TypedRecord) => void {
  const navigation = useNavigation();
  return ({ type, record }) => {
    switch (type) {
      case 'part':
        return navigation.navigate('PartDetail', { partId: record.id });
      case 'modification':
        return navigation.navigate('PartDetail', { partId: record.partId });
      case 'donor':
        return navigation.navigate('DonorDetail', { donorId: record.id });
      case 'box':
        return navigation.navigate('BoxDetail', { boxId: record.id });
      case 'photoFolder':
        return navigation.navigate('PhotoFolder', { projectId: record.projectId, folderId: record.id });
      case 'photo':
        return navigation.navigate('PhotoViewer', { photoId: record.id });
      case 'diagram':
        return navigation.navigate('Diagram', { diagramId: record.id });
      case 'diagramComponent':
      case 'wire':
      case 'canvasNote':
        return navigation.navigate('Diagram', { diagramId: record.diagramId, focusedRecordId: record.id });
      case 'clearanceCheck':
        return navigation.navigate('ClearanceForm', { projectId: record.projectId, checkId: record.id });
      case 'task':
        return navigation.navigate('TaskForm', { projectId: record.projectId, taskId: record.id });
      case 'reminder':
        return navigation.navigate('ReminderForm', { reminderId: record.id });
      case 'project':
      case 'category':
        return navigation.navigate('ProjectHome', { projectId: getProjectId(record) });
    }
  };
}
