import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {InputBox} from '../../components/InputBox';
import {Sheet} from '../../components/Sheet';
import {extractDigits} from '../../domain/digits';
import {TICKET_NUMBER_LENGTH} from '../../domain/scans';
import {getScanVerdict} from '../../domain/scanVerdict';
import {useIsConnected} from '../../hooks/app/useRuntime';
import {
  useGateSession,
  useManifestState,
} from '../../hooks/scanner/useGateSession';
import {formatTicketNumber} from '../../i18n/labels';
import type {GateScreenProps} from '../../navigation/ScannerNavigator';
import {LookupResult} from './components/LookupResult';

/** Searches the manifest as the last digit is typed, so it works offline. */
export function TicketLookupSheet({
  navigation,
}: GateScreenProps<'TicketLookup'>) {
  const {t} = useTranslation();
  const {scanner} = useGateSession();
  const {manifest} = scanner.manifestSync;
  const isConnected = useIsConnected();
  // Subscribing to the whole state repeats the search after each delta.
  const {failure} = useManifestState(state => state);
  const [digits, setDigits] = useState('');
  const [isAdmitting, setIsAdmitting] = useState(false);

  const isComplete = digits.length === TICKET_NUMBER_LENGTH;
  const ticket = isComplete ? manifest.findTicketByNumber(digits) : undefined;
  const verdict = ticket && getScanVerdict({ticketId: ticket.id}, manifest);

  function getLookupError(): string | undefined {
    if (digits.length > TICKET_NUMBER_LENGTH) {
      return t('scanner.lookup.tooLong');
    }
    if (!isComplete || ticket) {
      return undefined;
    }
    return isConnected && !failure
      ? t('scanner.lookup.notFound')
      : t('scanner.lookup.notFoundOffline');
  }

  function changeNumber(text: string) {
    const newDigits = extractDigits(text);
    setDigits(newDigits);
    // A small phone has no room for the ticket above the keypad.
    if (
      newDigits.length === TICKET_NUMBER_LENGTH &&
      manifest.findTicketByNumber(newDigits)
    ) {
      Keyboard.dismiss();
    }
  }

  function admitTicket() {
    if (ticket) {
      setIsAdmitting(true);
      navigation.goBack();
      scanner.admitTicket(ticket.id);
    }
  }

  const errorMessage = getLookupError();
  return (
    <Sheet
      title={t('scanner.lookup.title')}
      subtitle={t('scanner.lookup.subtitle')}
      onClose={() => navigation.goBack()}
      footer={
        <Button
          label={t('scanner.lookup.admit')}
          icon="tickCircle"
          isDisabled={verdict?.result !== 'accept'}
          isLoading={isAdmitting}
          onPress={admitTicket}
        />
      }>
      <AppText aria-hidden variant="caption" color="muted" className="mb-1.5">
        {t('scanner.lookup.label')}
      </AppText>
      <InputBox
        label={t('scanner.lookup.label')}
        icon="ticket"
        placeholder={t('scanner.lookup.placeholder')}
        value={formatTicketNumber(digits)}
        hasError={errorMessage !== undefined}
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        onChangeText={changeNumber}
      />
      <FieldError message={errorMessage} />
      {verdict && <LookupResult verdict={verdict} />}
    </Sheet>
  );
}
