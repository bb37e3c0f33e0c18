import moment from 'moment';
import {useStore} from 'zustand';
import type {Reminder} from '../../src/domain/reminderTypes';
import type {Phone} from '../preview/createPhone';
import {ActionButton, Note, Row, Section} from './controls';

export function NotificationSection({phone}: {phone: Phone}) {
  const {reminders, push} = phone.services;
  const {scheduled, delivered} = useStore(reminders.store);
  const {isRegistered} = useStore(push.store);

  function launchFromReminder({target}: Reminder) {
    reminders.setLaunchTarget(target);
    phone.relaunchApp();
  }

  return (
    <Section title="Notifications">
      {scheduled.length + delivered.length === 0 && (
        <Note>Reminders appear here once a fan allows notifications.</Note>
      )}
      <div className="panel-list">
        {delivered.map(reminder => (
          <Row key={reminder.id} label={reminder.title} detail={reminder.body}>
            <ActionButton
              label="Tap"
              onClick={() => reminders.tapReminder(reminder.id)}
            />
            <ActionButton
              label="Cold start"
              onClick={() => launchFromReminder(reminder)}
            />
          </Row>
        ))}
        {scheduled.map(({id, title, body, target, triggerAt}) => (
          <Row
            key={id}
            label={title}
            detail={moment(triggerAt).format('ddd, MMM D · h:mm A')}>
            <ActionButton
              label="Fire"
              onClick={() => reminders.fireReminder(id)}
            />
            <ActionButton
              label="Push"
              isDisabled={!isRegistered}
              onClick={() => push.emitMessage({title, body, target})}
            />
          </Row>
        ))}
      </div>
    </Section>
  );
}
