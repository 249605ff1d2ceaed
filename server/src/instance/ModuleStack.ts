export interface Module {
  start?(): void | Promise<void>;
  stop?(): void | Promise<void>;
}

/** Starts modules in order and stops them in reverse, so that a producer stops before its consumers. */
export class ModuleStack {
  private readonly startedModules: Module[] = [];

  async startModules(modules: readonly Module[]): Promise<void> {
    try {
      for (const module of modules) {
        this.startedModules.push(module);
        await module.start?.();
      }
    } catch (error) {
      await this.stopModules();
      throw error;
    }
  }

  /** A module that fails to stop does not keep the others from flushing. */
  async stopModules(): Promise<void> {
    const module = this.startedModules.pop();
    if (!module) return;
    try {
      await module.stop?.();
    } finally {
      await this.stopModules();
    }
  }
}
