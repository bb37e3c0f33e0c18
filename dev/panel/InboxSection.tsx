import {findSignInCode, type InboxMessage} from '../devApi';
import {CopyButton, Note, Row, Section} from './controls';
import {useInbox} from './queries';

const MAX_MESSAGE_COUNT = 30;

export function InboxSection() {
  const {data: messages = [], isError} = useInbox();

  return (
    <Section title="Inbox">
      {isError && <Note>The development server is not answering.</Note>}
      {!isError && messages.length === 0 && (
        <Note>Sign-in codes and receipts arrive here.</Note>
      )}
      <div className="panel-list">
        {messages.slice(0, MAX_MESSAGE_COUNT).map((message, index) => (
          <MessageRow key={index} message={message} />
        ))}
      </div>
    </Section>
  );
}

function MessageRow({message}: {message: InboxMessage}) {
  const code = findSignInCode(message);

  return code ? (
    <Row label="Sign-in code" detail={message.to}>
      <strong className="panel-code">{code}</strong>
      <CopyButton text={code} />
    </Row>
  ) : (
    <details className="panel-message">
      <summary>
        <Row label={message.subject} detail={message.to} />
      </summary>
      <pre>{message.text}</pre>
    </details>
  );
}
