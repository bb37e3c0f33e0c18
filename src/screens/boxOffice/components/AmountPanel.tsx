import {clsx} from 'clsx';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatCents} from '../../../domain/money';
import {useAnnouncement} from '../../../hooks/app/useAnnouncement';
import {toneStyles, type Tone} from '../../../theme/colors';

interface AmountPanelProps {
  tone: Tone;
  label: string;
  cents: number;
}

/** The one amount that the clerk must act on, such as the change due. */
export function AmountPanel({tone, label, cents}: AmountPanelProps) {
  const {color, tintClass} = toneStyles[tone];
  const amount = formatCents(cents);
  useAnnouncement(`${label} ${amount}`);
  return (
    <View
      accessible
      role="status"
      aria-label={`${label} ${amount}`}
      className={clsx(
        'flex-row flex-wrap items-center justify-between gap-x-3 rounded-card px-5 py-3.5',
        tintClass,
      )}>
      <AppText variant="subheading" color={color} className="shrink">
        {label}
      </AppText>
      <AppText variant="figure" color={color} className="shrink">
        {amount}
      </AppText>
    </View>
  );
}
