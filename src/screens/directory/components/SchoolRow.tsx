import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Touchable} from '../../../components/Touchable';
import type {School} from '../../../domain/models';
import {useColors} from '../../../theme/ThemeScope';
import {SchoolSummary} from './SchoolSummary';

const badgeTones = {
  active: 'success',
  inactive: 'neutral',
  current: 'single',
} as const;

interface SchoolRowProps {
  school: School;
  isCurrent: boolean;
  isPending: boolean;
  onPress: () => void;
}

export function SchoolRow({
  school,
  isCurrent,
  isPending,
  onPress,
}: SchoolRowProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const status = school.active ? 'active' : 'inactive';
  const badge = isCurrent ? 'current' : status;
  const badgeLabel = t(`directory.badge.${badge}`);
  return (
    <Touchable
      aria-label={[school.name, school.city, school.state, badgeLabel].join(
        ', ',
      )}
      aria-busy={isPending}
      onPress={onPress}>
      <SchoolSummary
        school={school}
        trailing={
          isPending ? (
            <ActivityIndicator aria-hidden color={colors.muted} />
          ) : (
            <Chip
              label={badgeLabel}
              tone={badgeTones[badge]}
              className="max-w-full"
            />
          )
        }
      />
    </Touchable>
  );
}
