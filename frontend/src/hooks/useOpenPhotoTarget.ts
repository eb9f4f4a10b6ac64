import { useNavigation } from '@react-navigation/native';

import { getFolderId, type PhotoTarget } from '../domain/photos';

/** Returns a function that opens a folder's part, donor or clearance check, or else the folder itself. */
export function useOpenPhotoTarget(projectId: string): (target: PhotoTarget) => void {
  const navigation = useNavigation();
  return (target) => {
    switch (target.type) {
      case 'part':
        return navigation.navigate('PartDetail', { partId: target.id });
      case 'donor':
        return navigation.navigate('DonorDetail', { donorId: target.id });
      case 'clearanceCheck':
        return navigation.navigate('ClearanceForm', { projectId, checkId: target.id });
      case 'project':
      case 'photoFolder':
        return navigation.navigate('PhotoFolder', { projectId, folderId: getFolderId(target) });
    }
  };
}
