import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The `inactive` state of iOS counts as the foreground: the app is still showing, under a system prompt. */
export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsForeground(state !== 'background'));
    return () => subscription.remove();
  }, []);
  return isForeground;
}
