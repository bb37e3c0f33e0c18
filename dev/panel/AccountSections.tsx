import type {Phone} from '../preview/createPhone';
import {setPendingSession} from '../preview/pendingSession';
import {TEST_CARDS, TEST_LOGINS} from '../testAccounts';
import {ActionButton, CopyButton, Note, Row, Section} from './controls';
import {devApi} from './queries';

export function LoginSection({phone}: {phone: Phone}) {
  async function relaunchSignedIn(email: string) {
    setPendingSession(await devApi.createSession(email));
    phone.relaunchApp();
  }

  return (
    <Section title="Test logins">
      {TEST_LOGINS.map(({email, description}) => (
        <Row key={email} label={email} detail={description}>
          <CopyButton text={email} />
          <ActionButton
            label="Sign in"
            onClick={() => relaunchSignedIn(email)}
          />
        </Row>
      ))}
    </Section>
  );
}

export function CardSection() {
  return (
    <Section title="Test cards">
      {Object.values(TEST_CARDS).map(({number, description}) => (
        <Row
          key={number}
          label={number.replace(/\d{4}(?=\d)/g, '$& ')}
          detail={description}>
          <CopyButton text={number} />
        </Row>
      ))}
      <Note>Use any future expiry date and any security code.</Note>
    </Section>
  );
}
