import {useStore} from 'zustand';
import type {FakeWallet} from '../fakes/FakeWallet';
import {ChoiceRow, Section, SwitchRow} from './controls';

export function WalletSection({wallet}: {wallet: FakeWallet}) {
  const {isAvailable, platform, outcome, addedPasses} = useStore(wallet.store);

  return (
    <Section title="Wallet">
      <SwitchRow
        label="Wallet available"
        detail={`Passes added: ${addedPasses.length}`}
        isOn={isAvailable}
        onChange={isOn => wallet.setAvailable(isOn)}
      />
      <ChoiceRow
        label="Platform"
        options={[
          ['apple', 'Apple'],
          ['google', 'Google'],
        ]}
        value={platform}
        onChange={value => wallet.setPlatform(value)}
      />
      <ChoiceRow
        label="Next pass"
        options={[
          ['added', 'Add'],
          ['cancelled', 'Cancel'],
          ['failed', 'Fail'],
        ]}
        value={outcome}
        onChange={value => wallet.setOutcome(value)}
      />
    </Section>
  );
}
