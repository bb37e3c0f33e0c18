import {useEffect, useRef, useState} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {IconDisc} from '../../components/IconDisc';
import {showToast} from '../../components/ToastHost';
import {CODE_LENGTH, editSignInCode} from '../../domain/signInCode';
import {useRequestCode} from '../../hooks/auth/useRequestCode';
import {useSignIn} from '../../hooks/auth/useSignIn';
import type {AuthScreenProps} from '../../navigation/authTypes';
import {CodeInput} from './components/CodeInput';
import {RequestNotice} from './components/RequestNotice';
import {NewCodeButton, ResendLink} from './components/ResendControls';
import {SignInLayout} from './components/SignInLayout';
import {getCodeRejection} from './signInErrors';

export function CodeScreen({navigation, route}: AuthScreenProps<'SignInCode'>) {
  const {t} = useTranslation();
  const {school, email, resendAt} = route.params;
  const inputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [validationMessage, setValidationMessage] = useState<string>();
  const signIn = useSignIn(email, school);
  const resend = useRequestCode();

  const rejection = getCodeRejection(signIn.error);
  const needsNewCode = rejection?.needsNewCode ?? false;
  const fieldMessage = validationMessage ?? rejection?.message;
  const signInError = rejection ? null : signIn.error;

  useEffect(() => {
    if (!needsNewCode) {
      inputRef.current?.focus();
    }
  }, [needsNewCode]);

  function changeCode(text: string) {
    const nextCode = editSignInCode(code, text);
    if (signIn.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setValidationMessage(undefined);
    signIn.reset();
    if (nextCode.length === CODE_LENGTH) {
      signIn.mutate(nextCode);
    }
  }

  function submitCode() {
    if (code.length < CODE_LENGTH) {
      setValidationMessage(t('auth.code.incomplete'));
    } else if (rejection) {
      // Sending the rejected code again would only use up an attempt.
      changeCode('');
      inputRef.current?.focus();
    } else {
      signIn.mutate(code);
    }
  }

  function resendCode() {
    resend.mutate(email, {
      onSuccess: request => {
        navigation.setParams({resendAt: request.resendAt});
        setCode('');
        setValidationMessage(undefined);
        signIn.reset();
        if (request.isNewCode) {
          showToast({
            title: t('auth.code.resent'),
            message: t('auth.code.resentMessage'),
            icon: 'mail',
          });
        }
      },
    });
  }

  const resendProps = {
    resendAt,
    isLoading: resend.isPending,
    onPress: resendCode,
  };

  return (
    <SignInLayout
      school={school}
      illustration={<IconDisc icon="mailNotification" />}
      title={t('auth.code.title')}
      message={
        <AppText color="muted">
          <Trans
            i18nKey="auth.code.message"
            components={{email: <EmailText email={email} />}}
          />
        </AppText>
      }
      footer={
        needsNewCode ? (
          <NewCodeButton {...resendProps} />
        ) : (
          <Button
            label={t('auth.code.submit')}
            isLoading={signIn.isPending}
            onPress={submitCode}
          />
        )
      }>
      <CodeInput
        ref={inputRef}
        code={code}
        hasError={fieldMessage !== undefined}
        isDisabled={needsNewCode}
        onChangeText={changeCode}
      />
      <FieldError message={fieldMessage} />
      <View className="py-1.5">
        {!needsNewCode && <ResendLink {...resendProps} />}
      </View>
      <RequestNotice
        errorTitle={t(signInError ? 'auth.signInFailed' : 'auth.sendFailed')}
        error={signInError ?? resend.error}
      />
    </SignInLayout>
  );
}

function EmailText({email}: {email: string}) {
  return <AppText weight="semibold">{email}</AppText>;
}
