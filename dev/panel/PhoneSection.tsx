import {useStore} from 'zustand';
import type {Phone} from '../preview/createPhone';
import {ChoiceRow, Row, Section, SwitchRow} from './controls';

export function PhoneSection({phone}: {phone: Phone}) {
  const {settings, lifecycle, services} = phone;
  const {modelName, fontScale} = useStore(settings.store);
  const {isInBackground} = useStore(lifecycle.store);
  const {isMaximized} = useStore(services.brightness.store);
  const {isHeld} = useStore(services.wakeLock.store);
  const {patterns} = useStore(services.haptics.store);

  return (
    <Section title="Phone">
      <ChoiceRow
        label="Width"
        options={[
          ['small', '320'],
          ['standard', '390'],
          ['large', '430'],
        ]}
        value={modelName}
        onChange={value => settings.setState({modelName: value})}
      />
      <Row label="Text size" detail={`${Math.round(fontScale * 100)}%`}>
        <input
          type="range"
          aria-label="Text size"
          min={1}
          max={2}
          step={0.1}
          value={fontScale}
          onChange={event =>
            settings.setState({fontScale: event.target.valueAsNumber})
          }
        />
      </Row>
      <SwitchRow
        label="App in background"
        isOn={isInBackground}
        onChange={isOn => lifecycle.setInBackground(isOn)}
      />
      <Row label="Brightness">
        <output>{isMaximized ? 'Maximum' : 'Normal'}</output>
      </Row>
      <Row label="Auto-lock">
        <output>{isHeld ? 'Prevented' : 'Normal'}</output>
      </Row>
      <Row label="Haptics">
        <output>{patterns.slice(-3).join(', ') || 'None yet'}</output>
      </Row>
    </Section>
  );
}
