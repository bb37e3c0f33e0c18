import {useState} from 'react';
import {Image, View} from 'react-native';
import Svg, {Path, Text} from 'react-native-svg';
import type {School} from '../domain/models';
import {getInitials} from '../domain/schools';
import {getSchoolColors} from '../theme/schoolColors';
import {useColors} from '../theme/ThemeScope';

interface CrestProps {
  school: School;
  size?: number;
}

/** The school's logo, or a shield with its initials until a logo has loaded. */
export function Crest({school, size = 44}: CrestProps) {
  const {white} = useColors();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const hasLogo = school.logoUrl !== null && loadedUrl === school.logoUrl;
  return (
    <View aria-hidden style={{width: size, height: size}}>
      {!hasLogo && (
        <Svg width={size} height={size} viewBox="0 0 44 44">
          <Path
            d="M22 1.5 39.5 7v15c0 10-7 17-17.5 20.5C11.5 39 4.5 32 4.5 22V7z"
            fill={getSchoolColors(school).primary}
          />
          <Path
            d="M22 5.2 36 9.6V22c0 7.9-5.4 13.7-14 16.8C13.4 35.7 8 29.9 8 22V9.6z"
            fill="none"
            stroke={white}
            strokeOpacity={0.4}
          />
          <Text
            x={22}
            y={26}
            textAnchor="middle"
            fontFamily="Poppins-Bold"
            fontSize={12.5}
            fill={white}>
            {getInitials(school.name)}
          </Text>
        </Svg>
      )}
      {school.logoUrl !== null && (
        <Image
          source={{uri: school.logoUrl}}
          resizeMode="contain"
          onLoad={() => setLoadedUrl(school.logoUrl)}
          className="absolute"
          style={{width: size, height: size}}
        />
      )}
    </View>
  );
}
