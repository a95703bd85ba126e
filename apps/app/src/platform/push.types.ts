/** `unavailable` on the web, and in a build that names no Expo project. */
export type PushPermission = 'unavailable' | 'askable' | 'refused' | 'granted';

export interface PushDevice {
  readPermission(): Promise<PushPermission>;
  /** Shows the system's question, or its settings once it will not ask again. */
  askPermission(): Promise<void>;
  /** Needs permission and a connection. */
  token(): Promise<string>;
  /** Hears the data of each tapped notification once, also of one tapped before anyone was listening. */
  onTap(listener: (data: unknown) => void): () => void;
}
