import moment from 'moment';
import {useState} from 'react';
import {useStore} from 'zustand';
import {alterSignature} from '../alterSignature';
import type {FakeCamera} from '../fakes/FakeCamera';
import {FAN_EMAIL} from '../testAccounts';
import {ActionButton, Row, Section, SwitchRow} from './controls';
import {useFanTickets} from './queries';

const PRESENTATION_DURATION_MS = 600;

export function CameraSection({camera}: {camera: FakeCamera}) {
  const {isActive, isTorchOn, isFailing} = useStore(camera.store);
  const [text, setText] = useState('');
  const [isHeldInView, setHeldInView] = useState(false);
  const isDisabled = !isActive || text === '';

  function presentCode(code: string) {
    camera.presentCode(code);
    if (!isHeldInView) {
      setTimeout(() => camera.removeCode(), PRESENTATION_DURATION_MS);
    }
  }

  return (
    <Section title="Camera">
      <TicketSelect qrPayload={text} onChange={setText} />
      <input
        className="panel-field"
        aria-label="QR text"
        placeholder="Or paste any text"
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <Row
        label={isActive ? 'Capturing' : 'Camera off'}
        detail={isTorchOn ? 'Torch on' : undefined}>
        <ActionButton
          label="Show"
          isDisabled={isDisabled}
          onClick={() => presentCode(text)}
        />
        <ActionButton
          label="Show altered"
          isDisabled={isDisabled}
          onClick={() => presentCode(alterSignature(text))}
        />
      </Row>
      <SwitchRow
        label="Keep the code in view"
        isOn={isHeldInView}
        onChange={isOn => {
          setHeldInView(isOn);
          camera.removeCode();
        }}
      />
      <SwitchRow
        label="Camera failure"
        isOn={isFailing}
        onChange={isOn => camera.setFailing(isOn)}
      />
    </Section>
  );
}

interface TicketSelectProps {
  qrPayload: string;
  onChange(qrPayload: string): void;
}

function TicketSelect({qrPayload, onChange}: TicketSelectProps) {
  const {data, refetch} = useFanTickets();
  const {tickets = [], events = []} = data ?? {};

  return (
    <select
      className="panel-field"
      aria-label="Seeded ticket"
      value={qrPayload}
      onFocus={() => refetch()}
      onChange={event => onChange(event.target.value)}>
      <option value="">A ticket of {FAN_EMAIL}</option>
      {events.map(({id, startsAt, sport, opponent}) => (
        <optgroup
          key={id}
          label={`${moment(startsAt).format('MMM D')} · ${sport} vs ${opponent}`}>
          {tickets
            .filter(ticket => ticket.eventId === id)
            .map(ticket => (
              <option key={ticket.id} value={ticket.qrPayload}>
                {ticket.number} · {ticket.typeName} · {ticket.status}
              </option>
            ))}
        </optgroup>
      ))}
    </select>
  );
}
