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
      default:
        return navigation.navigate('ProjectHome', { projectId: getProjectId(record) });
    }
  };
}
