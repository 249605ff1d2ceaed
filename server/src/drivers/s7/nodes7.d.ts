/** The part of nodes7 0.3.18 that this driver uses. The package has no types. */
declare module 'nodes7' {
  export default class NodeS7 {
    constructor(options: { silent: boolean });

    initiateConnection(
      parameters: { rack: number; slot: number; timeout: number },
      callback: (error?: unknown) => void,
    ): void;
    addItems(address: string): void;
    /** Removes all items. */
    removeItems(): void;
    readAllItems(callback: (hasBadQuality: boolean, values: Record<string, unknown>) => void): void;
    writeItems(
      address: string,
      value: boolean | number | number[],
      callback: (hasBadQuality: boolean) => void,
    ): void;

    protected isoclient: object | undefined;
    protected connectNow(): void;
    protected onTCPConnect(): void;
    protected connectionReset(): void;
    protected connectionCleanup(): void;
  }
}
