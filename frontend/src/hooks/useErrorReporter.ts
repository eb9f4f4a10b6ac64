import { getUserMessage, UserFacingError } from '../domain/errors';
import { showMessage } from '../store/messageStore';
import { useServices } from './useServices';

/** Returns the function that tells the builder about a failed action. */
export function useErrorReporter(): (error: unknown, fallbackMessage: string) => void {
  const { haptics } = useServices();
  return (error, fallbackMessage) => {
    if (!(error instanceof UserFacingError)) console.error(error);
    haptics.signalError();
    showMessage(getUserMessage(error, fallbackMessage));
  };
}
