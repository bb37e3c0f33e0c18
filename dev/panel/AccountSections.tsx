import {TEST_CARDS, TEST_LOGINS} from '../testAccounts';
import {CopyButton, Note, Row, Section} from './controls';

export function LoginSection() {
  return (
    <Section title="Test logins">
      {TEST_LOGINS.map(({email, description}) => (
        <Row key={email} label={email} detail={description}>
          <CopyButton text={email} />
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
