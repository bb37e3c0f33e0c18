import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';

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
        {[null, ...sports].map(sport => {
          const isSelected = sport === selectedSport;
          return (
            <Touchable
              key={sport}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(sport)}
              className={clsx(
                'min-h-11 justify-center rounded-full px-4',
                isSelected ? 'bg-foreground' : 'bg-surface',
              )}>
              <AppText
                weight="semibold"
                color={isSelected ? 'inverse' : 'foreground'}>
                {sport ?? t('schedule.allSports')}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
