import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Crest} from '../../components/Crest';
import {TextField} from '../../components/TextField';
import {SECOND_MS} from '../../domain/dates';
import {createEmailSchema} from '../../domain/email';
import {useRequestCode} from '../../hooks/auth/useRequestCode';
import {i18n} from '../../i18n';
import type {AuthScreenProps} from '../../navigation/authTypes';
import {getRetryAfterSeconds} from '../../services/auth';
import {RequestNotice} from './components/RequestNotice';
import {SignInLayout} from './components/SignInLayout';

const formSchema = z.object({
  email: createEmailSchema(i18n.t('common.invalidEmail')),
});

export function EmailScreen({
  navigation,
  route,
}: AuthScreenProps<'SignInEmail'>) {
  const {t} = useTranslation();
  const {school} = route.params;
  const request = useRequestCode();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: ''},
  });
  const retryAfterSeconds = getRetryAfterSeconds(request.error);

  function openCodeScreen(email: string, resendAt: number) {
    navigation.navigate('SignInCode', {school, email, resendAt});
  }

  const submitEmail = handleSubmit(({email}) => {
    if (!request.isPending) {
      request.mutate(email, {
        onSuccess: ({resendAt}) => openCodeScreen(email, resendAt),
      });
    }
  });

  return (
    <SignInLayout
      school={school}
      illustration={<Crest school={school} size={76} />}
      title={t('auth.email.title', {school: school.name})}
      message={<AppText color="muted">{t('auth.email.message')}</AppText>}
      footer={
        <Button
          label={t('auth.email.submit')}
          isLoading={request.isPending}
          onPress={submitEmail}
        />
      }>
      <TextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        icon="mail"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={request.reset}
        onSubmitEditing={() => submitEmail()}
      />
      <RequestNotice errorTitle={t('auth.sendFailed')} error={request.error} />
      {request.isError && retryAfterSeconds !== undefined && (
        <Button
          variant="surface"
          label={t('auth.email.enterCode')}
          onPress={() =>
            openCodeScreen(
              request.variables,
              request.submittedAt + retryAfterSeconds * SECOND_MS,
            )
          }
          className="mt-3.5"
        />
      )}
    </SignInLayout>
  );
}
