import {useState, type PropsWithChildren} from 'react';

const COPIED_LABEL_DURATION_MS = 1200;

export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <section className="panel-section">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface RowProps {
  label: string;
  detail?: string;
}

export function Row({label, detail, children}: PropsWithChildren<RowProps>) {
  return (
    <div className="panel-row">
      <div className="panel-row-label">
        {label}
        {detail && <small>{detail}</small>}
      </div>
      {children}
    </div>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({isOn, onChange, ...row}: SwitchRowProps) {
  return (
    <Row {...row}>
      <button
        className="panel-switch"
        role="switch"
        aria-label={row.label}
        aria-checked={isOn}
        onClick={() => onChange(!isOn)}
      />
    </Row>
  );
}

interface ChoiceRowProps<Value> extends RowProps {
  /** Maps each value to its label. */
  options: [Value, string][];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value extends string>({
  options,
  value,
  onChange,
  ...row
}: ChoiceRowProps<Value>) {
  return (
    <Row {...row}>
      <div className="panel-choices" role="group" aria-label={row.label}>
        {options.map(([optionValue, label]) => (
          <button
            key={label}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}>
            {label}
          </button>
        ))}
      </div>
    </Row>
  );
}

interface ActionButtonProps {
  label: string;
  isDisabled?: boolean;
  onClick(): void;
}

export function ActionButton({label, isDisabled, onClick}: ActionButtonProps) {
  return (
    <button className="panel-button" disabled={isDisabled} onClick={onClick}>
      {label}
    </button>
  );
}

export function CopyButton({text}: {text: string}) {
  const [isCopied, setCopied] = useState(false);

  async function copyText() {
    await navigator.clipboard.writeText(text);
    setCopied(true);
    setTimeout(() => setCopied(false), COPIED_LABEL_DURATION_MS);
  }

  return (
    <ActionButton label={isCopied ? 'Copied' : 'Copy'} onClick={copyText} />
  );
}

export function Note({children}: PropsWithChildren) {
  return <p className="panel-note">{children}</p>;
}
