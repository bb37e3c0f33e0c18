import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {useBottomPadding} from '../../../hooks/app/useBottomPadding';
import {isAdmitted, type ScanOutcome} from '../../../store/scanner/GateScanner';
import type {ColorName} from '../../../theme/colors';
import {formatAnnouncement, type OutcomeLabels} from '../scannerLabels';
import {ScanCounters} from './ScanCounters';
import {VerdictMark, type VerdictSymbol} from './VerdictMark';

interface Appearance {
  className: string;
  color: ColorName;
  symbol: VerdictSymbol;
}

function getAppearance(outcome: ScanOutcome): Appearance {
  if (!outcome.isSaved) {
    return {className: 'bg-overlay', color: 'overlay', symbol: 'exclamation'};
  }
  return isAdmitted(outcome)
    ? {className: 'bg-accept', color: 'accept', symbol: 'check'}
    : {className: 'bg-reject', color: 'reject', symbol: 'cross'};
}

interface VerdictOverlayProps {
  outcome: ScanOutcome;
  labels: OutcomeLabels;
  onDismiss: () => void;
}

/** Covers the camera, which keeps running underneath. */
export function VerdictOverlay({
  outcome,
  labels,
  onDismiss,
}: VerdictOverlayProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const {className, color, symbol} = getAppearance(outcome);
  const isAccept = isAdmitted(outcome);
  // A tailgate pass is not a seat in the stands, so it must not look like one.
  const isTailgate =
    isAccept && outcome.verdict.ticketType?.kind === 'tailgate';
  const prompt = t(isAccept ? 'scanner.verdict.next' : 'scanner.verdict.tap');

  return (
    <Pressable
      role="button"
      aria-label={formatAnnouncement(labels)}
      accessibilityHint={prompt}
      onPress={onDismiss}
      className={clsx('absolute inset-0 gap-3.5 px-gutter', className)}
      style={{paddingTop: insets.top + 12, paddingBottom}}>
      <View className="flex-1 items-center justify-center gap-1.5">
        <VerdictMark key={outcome.scan.id} symbol={symbol} color={color} />
        <AppText
          variant={outcome.isSaved ? 'jumbo' : 'display'}
          color="white"
          className="mt-5 text-center">
          {labels.headline}
        </AppText>
        <View
          className={clsx(
            'rounded-full',
            isTailgate ? 'mb-1 bg-accent px-7 py-1' : 'bg-transparent',
          )}>
          <AppText
            variant={isAccept ? 'display' : 'title'}
            color={isTailgate ? 'ink' : 'white'}
            className="text-center">
            {labels.title}
          </AppText>
        </View>
        <AppText
          variant="subheading"
          weight="medium"
          color="white"
          className="text-center">
          {labels.detail}
        </AppText>
        {labels.footnote !== '' && (
          <AppText color="white" numberOfLines={2} className="text-center">
            {labels.footnote}
          </AppText>
        )}
      </View>
      <AppText weight="medium" color="white" className="text-center">
        {prompt}
      </AppText>
      <View className="rounded-card bg-black/20 py-3.5">
        <ScanCounters labelColor="white-muted" />
      </View>
    </Pressable>
  );
}
