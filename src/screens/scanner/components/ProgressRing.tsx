import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {useColors} from '../../../theme/ThemeScope';
import {formatCount} from '../scannerLabels';

const SIZE = 168;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface ProgressRingProps {
  loadedCount?: number;
  /** Null shows a spinner in place of the percentage. */
  totalCount?: number | null;
}

/** How many of an event's tickets are on the phone. */
export function ProgressRing({
  loadedCount = 0,
  totalCount = null,
}: ProgressRingProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const fraction = totalCount ? Math.min(loadedCount / totalCount, 1) : 0;
  const percent = Math.floor(fraction * 100);
  const label = totalCount
    ? t('scanner.download.progress', {
        loaded: formatCount(loadedCount),
        total: formatCount(totalCount),
      })
    : t('scanner.download.starting');
  const ring = {cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH};

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="items-center gap-3.5">
      <View className="items-center justify-center" style={styles.ring}>
        <View className="absolute inset-0 -rotate-90">
          <Svg width={SIZE} height={SIZE}>
            <Circle {...ring} fill={colors.surface} stroke={colors.border} />
            {fraction > 0 && (
              <Circle
                {...ring}
                fill="none"
                stroke={colors.foreground}
                strokeLinecap="round"
                strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              />
            )}
          </Svg>
        </View>
        {totalCount ? (
          <AppText variant="display">{`${percent}%`}</AppText>
        ) : (
          <ActivityIndicator aria-hidden size="large" color={colors.muted} />
        )}
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ring: {width: SIZE, height: SIZE}});
