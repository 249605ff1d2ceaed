/** Settings that the entry point chooses. */
export interface AppSettings {
  /** Whether a server address may use `http:`. */
  readonly allowsCleartext: boolean;
  /** The server address to use until the user enters one. */
  readonly defaultServerAddress: string | null;
}
