import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {EventStatusChip} from '../../../components/EventStatusChip';
import {EventSummary} from '../../../components/EventSummary';
import {Icon} from '../../../components/Icon';
import {OptionPill} from '../../../components/OptionPill';
import {Perforation} from '../../../components/Perforation';
import {Touchable} from '../../../components/Touchable';
import type {SchoolEvent} from '../../../domain/models';
import {listGates} from '../../../domain/scans';
import {formatGate} from '../../../i18n/labels';

interface EventOptionProps {
  event: SchoolEvent;
  timezone: string;
  now: number;
  /** Undefined until storage has been read. */
  isDownloaded: boolean | undefined;
  isOffline: boolean;
  isSelected: boolean;
  selectedGate: string | undefined;
  onSelect: () => void;
  onSelectGate: (gate: string) => void;
}

/** A game to scan for. The selected one opens to show its gates. */
export function EventOption({
  event,
  timezone,
  now,
  isDownloaded,
  isOffline,
  isSelected,
  selectedGate,
  onSelect,
  onSelectGate,
}: EventOptionProps) {
  const {t} = useTranslation();
  const chips = (
    <>
      <EventStatusChip event={event} now={now} />
      {isDownloaded && (
        <Chip
          tone="success"
          icon="tickCircle"
          label={t('scanner.setup.downloaded')}
        />
      )}
      {isDownloaded === false && isOffline && (
        <Chip label={t('scanner.setup.notDownloaded')} />
      )}
    </>
  );

  return (
    <Card className="mb-3.5">
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        className={clsx(
          'flex-row items-center gap-2 pt-4',
          isSelected ? 'pb-1.5' : 'pb-4',
        )}>
        <View className="flex-1">
          <EventSummary event={event} timezone={timezone} trailing={chips} />
        </View>
        {isSelected ? (
          <Icon name="tickCircle" size={26} variant="Bold" />
        ) : (
          <View className="m-0.5 size-[22px] rounded-full border-[1.5px] border-muted" />
        )}
      </Touchable>
      {isSelected && (
        <>
          <Perforation />
          <AppText variant="overline" color="muted" className="pb-2 pt-1">
            {t('scanner.setup.yourGate')}
          </AppText>
          <View
            role="radiogroup"
            aria-label={t('scanner.setup.yourGate')}
            className="flex-row flex-wrap gap-2 pb-4">
            {listGates(event).map(gate => (
              <OptionPill
                key={gate}
                label={formatGate(gate)}
                variant="secondary"
                className="max-w-full grow px-4 py-2"
                isSelected={gate === selectedGate}
                onSelect={() => onSelectGate(gate)}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
