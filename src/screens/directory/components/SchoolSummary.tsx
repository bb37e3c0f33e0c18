import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Crest} from '../../../components/Crest';
import type {School} from '../../../domain/models';

interface SchoolSummaryProps {
  school: School;
  trailing?: ReactNode;
}

/** Crest, name, city and state. trailing wraps when space runs out. */
export function SchoolSummary({school, trailing}: SchoolSummaryProps) {
  const {t} = useTranslation();
  const {name, city, state} = school;
  return (
    <View className="flex-row items-center gap-3 py-3">
      <Crest school={school} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {/* Each basis leaves room for that school's badge at 360 points. */}
        <View className={school.active ? 'grow basis-28' : 'grow basis-40'}>
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="caption" color="muted">
            {t('directory.location', {city, state})}
          </AppText>
        </View>
        {trailing}
      </View>
    </View>
  );
}
