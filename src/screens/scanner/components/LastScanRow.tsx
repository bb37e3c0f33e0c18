import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {formatInstant} from '../../../domain/dates';
import {useGateSession} from '../../../hooks/scanner/useGateSession';
import {formatTicketNumber, joinDetails} from '../../../i18n/labels';
import {isAdmitted} from '../../../store/scanner/GateScanner';
import {describeVerdict, type LabelContext} from '../scannerLabels';

/** The last outcome, for staff who looked away while it was shown. */
export function LastScanRow({labelContext}: {labelContext: LabelContext}) {
  const {t} = useTranslation();
  const {scanner} = useGateSession();
  const outcome = useStore(scanner.store, state => state.lastOutcome);
  if (!outcome) {
    return null;
  }

  const {scan, verdict, isSaved} = outcome;
  const summary = joinDetails(
    isSaved
      ? describeVerdict(verdict, labelContext).title
      : t('scanner.camera.notSaved'),
    verdict.ticket && formatTicketNumber(verdict.ticket.number),
  );
  return (
    <View
      accessible
      className="min-h-10 flex-row items-center gap-2.5 rounded-field bg-surface px-3.5 py-2">
      {isAdmitted(outcome) ? (
        <Icon name="tickCircle" variant="Bold" color="success" />
      ) : (
        <Icon name="closeCircle" variant="Bold" color="danger" />
      )}
      <AppText weight="medium" className="flex-1">
        {t('scanner.camera.last', {summary})}
      </AppText>
      <AppText variant="caption" color="muted">
        {formatInstant(scan.scannedAt, labelContext.timezone, 'time')}
      </AppText>
    </View>
  );
}
