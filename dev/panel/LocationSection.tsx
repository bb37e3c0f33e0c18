import {useStore} from 'zustand';
import type {Coordinates} from '../../src/platform/location';
import {DEFAULT_COORDINATES, type FakeLocation} from '../fakes/FakeLocation';
import {ChoiceRow, Section} from './controls';

const POSITIONS: Record<string, Coordinates | null> = {
  Chicago: DEFAULT_COORDINATES,
  Seattle: {lat: 47.61, lng: -122.33},
  Miami: {lat: 25.76, lng: -80.19},
  None: null,
};

export function LocationSection({location}: {location: FakeLocation}) {
  const {coordinates} = useStore(location.store);
  const names = Object.keys(POSITIONS);

  return (
    <Section title="Location">
      <ChoiceRow
        label="Position"
        options={names.map(name => [name, name])}
        value={
          names.find(name => POSITIONS[name]?.lat === coordinates?.lat) ??
          'None'
        }
        onChange={name => location.setCoordinates(POSITIONS[name] ?? null)}
      />
    </Section>
  );
}
