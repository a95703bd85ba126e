/** The device's encrypted store. Each value is sealed with AES-256-GCM and bound to its name. */
export interface Vault {
  names(): Promise<string[]>;
  /** Null when it is missing, or can never be opened again. Throws when the key is only locked for now. */
  get(name: string): Promise<Uint8Array | null>;
  /** Resolves once the whole value is stored. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes every value, and the key. */
  wipe(): Promise<void>;
  /** Asks the system not to clear the store when space is short. Some browsers ask the person. */
  askToKeep(): void;
}
