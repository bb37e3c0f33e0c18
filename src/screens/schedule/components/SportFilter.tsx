import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {OptionPill} from '../../../components/OptionPill';

interface SportFilterProps {
  sports: string[];
  /** Null selects all sports. */
  selectedSport: string | null;
  onSelect: (sport: string | null) => void;
}

export function SportFilter({
  sports,
  selectedSport,
  onSelect,
}: SportFilterProps) {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('schedule.sportFilter')}
      className="pb-2.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter">
        {[null, ...sports].map(sport => (
          <OptionPill
            key={sport}
            label={sport ?? t('schedule.allSports')}
            isSelected={sport === selectedSport}
            onSelect={() => onSelect(sport)}
            className="px-4"
          />
        ))}
      </ScrollView>
    </View>
  );
}
