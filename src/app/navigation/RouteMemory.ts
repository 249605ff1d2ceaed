import type { InitialState } from '@react-navigation/native';

/** Holds the signed-in user's navigation state, so that they return to the same screen after a session expiry. */
export class RouteMemory {
  private entry: { readonly userId: string; readonly state: InitialState } | null = null;

  saveState(userId: string, state: InitialState): void {
    this.entry = { userId, state };
  }

  getState(userId: string): InitialState | undefined {
    return this.entry?.userId === userId ? this.entry.state : undefined;
  }

  clear(): void {
    this.entry = null;
  }
}
