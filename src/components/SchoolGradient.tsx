import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {School} from '../domain/models';
import {getSchoolColors} from '../theme/schoolColors';

interface SchoolGradientProps {
  school: School;
  direction: 'vertical' | 'diagonal';
}

/** Fills its parent with the school's colour, dark enough for white text. */
export function SchoolGradient({school, direction}: SchoolGradientProps) {
  const gradientId = useId();
  const {primary, shade} = getSchoolColors(school);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      style={{backgroundColor: primary}}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'diagonal' ? 1 : 0}
            y2={1}>
            <Stop offset={0} stopColor={primary} />
            <Stop offset={1} stopColor={shade} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
