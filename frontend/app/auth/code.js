import { codeAnswer } from '@driver-messaging/common/schemas/account';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SignInScreen } from '../../components/account/SignInScreen';
import { FormField, IconButton, SubmitButton, Text, TextButton } from '../../components/kit';
import { useToast } from '../../context/ToastContext';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useZodForm } from '../../hooks/useZodForm';
import { requestCode, signIn } from '../../services/account';
import { goBack } from '../../utils/navigation';

const RESEND_AFTER_MS = 30_000;

function ResendButton({ email }) {
  const { t } = useTranslation('account');
  const toast = useToast();
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = useSecondsUntil(sentAt + RESEND_AFTER_MS);

  function resend() {
    setSentAt(Date.now());
    requestCode(email).then(() => toast.show({ title: t('code.resent') }), toast.showError);
  }

  if (seconds === 0) return <TextButton label={t('code.resend')} onPress={resend} />;
  return (
    <Text variant="hint" center style={styles.wait}>
      {t('code.resendIn', { seconds })}
    </Text>
  );
}

export default function CodeEntry() {
  const { t } = useTranslation('account');
  const { email } = useLocalSearchParams();
  const form = useZodForm(codeAnswer, { email, code: '' });
  const submit = form.submit(signIn);
  if (!email) return <Redirect href="/auth" />;

  return (
    <SignInScreen
      lead={<IconButton icon="arrow-left" label={t('kit:back')} onPress={goBack} />}
      heading={t('code.heading')}
      explanation={t('code.explanation', { email })}
    >
      <FormField
        form={form}
        name="code"
        label={t('code.label')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        onChange={(code) => codeAnswer.safeParse({ email, code }).success && submit()}
        onSubmitEditing={submit}
      />
      <SubmitButton form={form} label={t('code.signIn')} onPress={submit} />
      <ResendButton email={email} />
    </SignInScreen>
  );
}

const styles = StyleSheet.create({
  wait: { paddingVertical: 12 },
  code: { fontSize: 26, fontWeight: '700', letterSpacing: 8, textAlign: 'center' },
});
