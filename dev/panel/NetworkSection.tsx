import {useStore} from 'zustand';
import type {FakeNetwork} from '../fakes/FakeNetwork';
import {Section, SwitchRow} from './controls';

export function NetworkSection({network}: {network: FakeNetwork}) {
  const {isConnected, isHanging, isDroppingResponses} = useStore(network.store);

  return (
    <Section title="Network">
      <SwitchRow
        label="Airplane mode"
        detail="Requests fail at once"
        isOn={!isConnected}
        onChange={isOn => network.setConnected(!isOn)}
      />
      <SwitchRow
        label="Hanging network"
        detail="Connected, but nothing answers"
        isOn={isHanging}
        onChange={isOn => network.setHanging(isOn)}
      />
      <SwitchRow
        label="Lost responses"
        detail="The server acts; its answer is lost"
        isOn={isDroppingResponses}
        onChange={isOn => network.setDroppingResponses(isOn)}
      />
    </Section>
  );
}
