/** Delivers `fendertag://` URLs from outside the app: links, notification taps or system search. */
export interface LinkSource {
  /** Returns the URL that launched the app, or null. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports each URL that arrives while the app runs. Returns a function that unsubscribes. */
  subscribe: (listener: (url: string) => void) => () => void;
}
