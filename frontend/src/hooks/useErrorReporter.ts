import { useNavigation } from '@react-navigation/native';

import { getUserMessage, UserFacingError } from '../domain/errors';
import { TierLimitError } from '../domain/tierLimits';
import { showMessage } from '../store/messageStore';
import { useServices } from './useServices';

/** Returns the function that tells the builder about a failed action. A tier limit opens the Pro screen. */
export function useErrorReporter(): (error: unknown, fallbackMessage: string) => void {
  const navigation = useNavigation();
  const { haptics } = useServices();
  return (error, fallbackMessage) => {
    if (error instanceof TierLimitError) {
      navigation.navigate('Pro', { reason: error.limit });
      return;
    }
    if (!(error instanceof UserFacingError)) console.error(error);
    haptics.signalError();
    showMessage(getUserMessage(error, fallbackMessage));
  };
}
