import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Sheet} from '../../components/Sheet';
import type {DirectoryParamList} from '../../navigation/authTypes';
import {SchoolSummary} from './components/SchoolSummary';

/** Explains that a listed school is not on the service. */
export function SchoolNoticeSheet({
  navigation,
  route,
}: NativeStackScreenProps<DirectoryParamList, 'SchoolNotice'>) {
  const {t} = useTranslation();
  const {school} = route.params;
  return (
    <Sheet
      title={t('directory.notice.title')}
      onClose={navigation.goBack}
      footer={
        <Button
          label={t('directory.notice.dismiss')}
          onPress={navigation.goBack}
        />
      }>
      <Card>
        <SchoolSummary school={school} />
      </Card>
      <AppText color="muted" className="mb-1.5 mt-3.5">
        {t('directory.notice.message', {school: school.name})}
      </AppText>
    </Sheet>
  );
}
