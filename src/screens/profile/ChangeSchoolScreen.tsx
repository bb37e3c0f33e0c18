import {useTranslation} from 'react-i18next';
import {KeyboardAvoider} from '../../components/KeyboardAvoider';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/ToastHost';
import {TopBar} from '../../components/TopBar';
import type {School} from '../../domain/models';
import {useSession} from '../../hooks/session/useSession';
import {useUpdateUser} from '../../hooks/session/useUpdateUser';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {MainScreenProps} from '../../navigation/types';
import {getErrorCode} from '../../services/ApiError';
import {SchoolDirectory} from '../directory/components/SchoolDirectory';

export function ChangeSchoolScreen({
  navigation,
}: MainScreenProps<'ChangeSchool'>) {
  const {t} = useTranslation();
  const currentSchool = useSession().school;
  const updateUser = useUpdateUser();

  function reportFailure(error: Error, school: School) {
    if (getErrorCode(error) === 'school_inactive') {
      navigation.navigate('SchoolNotice', {school});
      return;
    }
    showToast({
      title: t('profile.school.changeFailed'),
      message: getErrorMessage(error),
      icon: 'warning',
    });
  }

  function changeSchool(school: School) {
    if (updateUser.isPending) {
      return;
    }
    if (school.id === currentSchool.id) {
      navigation.popToTop();
      return;
    }
    updateUser.mutate(
      {school},
      {
        onSuccess: () => {
          navigation.popToTop();
          showToast({
            title: t('profile.school.changed', {school: school.name}),
            icon: 'tickCircle',
          });
        },
        onError: error => reportFailure(error, school),
      },
    );
  }

  return (
    <Screen glow={currentSchool}>
      <KeyboardAvoider>
        <TopBar title={t('profile.school.title')} />
        <SchoolDirectory
          currentSchoolId={currentSchool.id}
          pendingSchoolId={
            updateUser.isPending ? updateUser.variables.school?.id : undefined
          }
          onSelect={changeSchool}
        />
      </KeyboardAvoider>
    </Screen>
  );
}
