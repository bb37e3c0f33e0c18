import type {Reminder, ReminderTarget} from '../../src/domain/reminderTypes';
import type {ReminderScheduler} from '../../src/platform/notifications';
import type {PermissionStatus, Unsubscribe} from '../../src/platform/types';
import type {FakePermission} from './FakePermission';
import {ObservableFake} from './ObservableFake';

export interface FakeReminderState {
  scheduled: Reminder[];
  /** Reminders that have fired and wait in the notification centre. */
  delivered: Reminder[];
  /** The tap that launched the app, until the first listener receives it. */
  launchTarget: ReminderTarget | null;
  isFailing: boolean;
}

export class FakeReminderScheduler
  extends ObservableFake<FakeReminderState>
  implements ReminderScheduler
{
  private readonly listeners = new Set<(target: ReminderTarget) => void>();

  constructor(readonly permission: FakePermission) {
    super({scheduled: [], delivered: [], launchTarget: null, isFailing: false});
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission.state.status;
  }

  async replaceAll(reminders: Reminder[]): Promise<void> {
    if (this.state.isFailing) {
      throw new Error(
        'FakeReminderScheduler.replaceAll failed: isFailing is true',
      );
    }
    this.setState({scheduled: reminders});
  }

  onOpen(listener: (target: ReminderTarget) => void): Unsubscribe {
    this.listeners.add(listener);
    const {launchTarget} = this.state;
    if (launchTarget) {
      this.setState({launchTarget: null});
      // A phone reads its launch notification asynchronously.
      Promise.resolve(launchTarget).then(listener);
    }
    return () => this.listeners.delete(listener);
  }

  /** Moves a scheduled reminder to the notification centre. */
  fireReminder(id: string): void {
    const reminder = this.getReminder(id);
    this.removeReminder(id);
    this.setState({delivered: [...this.state.delivered, reminder]});
  }

  /** Taps a scheduled or delivered reminder while the app is running. */
  tapReminder(id: string): void {
    const {target} = this.getReminder(id);
    this.removeReminder(id);
    this.openTarget(target);
  }

  /** Reports a tap on a reminder for target to the running app. */
  openTarget(target: ReminderTarget): void {
    this.listeners.forEach(listener => listener(target));
  }

  /** Makes the next launch a cold start from a tap on a reminder for target. */
  setLaunchTarget(launchTarget: ReminderTarget): void {
    this.setState({launchTarget});
  }

  setFailing(isFailing: boolean): void {
    this.setState({isFailing});
  }

  private getReminder(id: string): Reminder {
    const {scheduled, delivered} = this.state;
    const reminder = [...scheduled, ...delivered].find(item => item.id === id);
    if (!reminder) {
      throw new Error(`No scheduled or delivered reminder has id ${id}`);
    }
    return reminder;
  }

  private removeReminder(id: string): void {
    this.setState({
      scheduled: this.state.scheduled.filter(item => item.id !== id),
      delivered: this.state.delivered.filter(item => item.id !== id),
    });
  }
}
