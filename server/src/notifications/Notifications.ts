import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ModuleStack } from '../instance/ModuleStack.js';
import { JobRunner, type JobRunnerDependencies } from './JobRunner.js';
import { type DispatcherDependencies, NotificationDispatcher } from './NotificationDispatcher.js';
import { NotificationSender, type NotificationSenderDependencies } from './NotificationSender.js';
import { type PersonalLimitDependencies, PersonalLimitMonitor } from './PersonalLimitMonitor.js';
import { PhoneRegistry } from './PhoneRegistry.js';

const MAX_TESTS_PER_MINUTE = 5;

type NotificationDependencies = JobRunnerDependencies &
  DispatcherDependencies &
  NotificationSenderDependencies &
  PersonalLimitDependencies;

/** The parts of this feature, started and stopped together. */
export class Notifications {
  readonly phones: PhoneRegistry;
  readonly sender: NotificationSender;
  readonly personalLimits: PersonalLimitMonitor;
  readonly testLimiter = new RateLimiterMemory({ points: MAX_TESTS_PER_MINUTE, duration: 60 });
  private readonly jobRunner: JobRunner;
  private readonly moduleStack = new ModuleStack();

  constructor(dependencies: NotificationDependencies) {
    this.phones = new PhoneRegistry(dependencies);
    this.sender = new NotificationSender(this.phones, dependencies);
    this.personalLimits = new PersonalLimitMonitor(dependencies);
    const dispatcher = new NotificationDispatcher(this.sender, dependencies);
    this.jobRunner = new JobRunner(
      {
        announceAlarms: (payload) => dispatcher.announceAlarms(payload),
        announceCrossing: (payload) => dispatcher.announceCrossing(payload),
        deliverNotification: (payload) => this.sender.deliverNotification(payload),
      },
      dependencies,
    );
  }

  start(): Promise<void> {
    return this.moduleStack.startModules([this.phones, this.jobRunner, this.personalLimits]);
  }

  stop(): Promise<void> {
    return this.moduleStack.stopModules();
  }
}
