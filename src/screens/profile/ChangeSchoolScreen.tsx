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

  // The outcome is a toast, because the user may leave before it arrives.
  async function saveSchool(school: School) {
    try {
      await updateUser.mutateAsync({school});
      showToast({
        title: t('profile.school.changed', {school: school.name}),
        icon: 'tickCircle',
      });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      showToast({
        title: t('profile.school.changeFailed'),
        message:
          getErrorCode(error) === 'school_inactive'
            ? t('profile.school.inactive', {school: school.name})
            : getErrorMessage(error),
        icon: 'warning',
      });
    }
  }

  function selectSchool(school: School) {
    if (updateUser.isPending) {
      return;
    }
    if (school.id === currentSchool.id) {
      navigation.goBack();
    } else {
      saveSchool(school);
    }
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
          onSelect={selectSchool}
        />
      </KeyboardAvoider>
    </Screen>
  );
}
