import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {School} from '../domain/models';
import {getTeamName} from '../domain/schools';
import {AppText} from './AppText';
import {Crest} from './Crest';

interface SchoolHeaderProps {
  school: School;
  title: string;
  trailing?: ReactNode;
}

/** The header of a tab. trailing wraps to its own line when space runs out. */
export function SchoolHeader({school, title, trailing}: SchoolHeaderProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-2 pb-3.5 pt-2">
      <View className="grow basis-48 flex-row items-center gap-3">
        <Crest school={school} />
        <View className="flex-1">
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {getTeamName(school)}
          </AppText>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
        </View>
      </View>
      {trailing}
    </View>
  );
}
