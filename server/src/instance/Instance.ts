import type { Router } from 'express';
import type { Logger } from '../runtime/logger.js';
import { SerialQueue } from '../runtime/SerialQueue.js';
import type { Services } from '../services.js';
import { type Module, ModuleStack } from './ModuleStack.js';
import type { PlantLockListener } from './PlantLock.js';

export interface WiredServices {
  services: Services;
  router: Router;
  /** In start order. */
  modules: readonly Module[];
}

/** Runs the services while this process holds the plant lock, and none while it is the standby. */
export class Instance implements PlantLockListener {
  private active: WiredServices | undefined;
  private readonly moduleStack = new ModuleStack();
  private readonly transitionQueue = new SerialQueue();
  private isStopped = false;

  constructor(
    private readonly wireServices: () => WiredServices,
    private readonly logger: Logger,
  ) {}

  getActive(): WiredServices | undefined {
    return this.active;
  }

  onAcquired(isContinuous: boolean): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      if (this.isStopped || (isContinuous && this.active)) return;
      // Another instance may have changed the database, so nothing in memory is kept.
      await this.stopServices();
      const wired = this.wireServices();
      await this.moduleStack.startModules(wired.modules);
      this.active = wired;
      this.logger.info('This instance is active');
    });
  }

  onHeldElsewhere(): Promise<void> {
    return this.transitionQueue.runTask(() => this.stopServices());
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.transitionQueue.runTask(() => this.stopServices());
  }

  private async stopServices(): Promise<void> {
    if (!this.active) return;
    this.active = undefined;
    await this.moduleStack.stopModules();
    this.logger.info('This instance is no longer active');
  }
}
