import { create } from 'zustand';

export interface MessageAction {
  label: string;
  onPress: () => void;
}

export interface Message {
  text: string;
  action?: MessageAction;
}

/** The snackbar message. A new message replaces the current one. */
export const useMessageStore = create<{ message: Message | null }>(() => ({ message: null }));

export function showMessage(text: string, action?: MessageAction): void {
  useMessageStore.setState({ message: { text, action } });
}

export function dismissMessage(): void {
  useMessageStore.setState({ message: null });
}
