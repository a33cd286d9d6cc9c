import { codeRequest } from '@driver-messaging/common/schemas/account';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '../../components/account/AppMark';
import { SignInScreen } from '../../components/account/SignInScreen';
import { FormField, Row, SubmitButton } from '../../components/kit';
import { useZodForm } from '../../hooks/useZodForm';
import { requestCode } from '../../services/account';

export default function Welcome() {
  const { t } = useTranslation('account');
  const form = useZodForm(codeRequest, { email: '' });
  const submit = form.submit(async ({ email }) => {
    await requestCode(email);
    router.push({ pathname: '/auth/code', params: { email } });
  });

  return (
    <SignInScreen
      lead={<AppMark />}
      heading={t('welcome.heading')}
      explanation={t('welcome.explanation')}
    >
      <FormField
        form={form}
        name="email"
        label={t('welcome.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <SubmitButton form={form} label={t('welcome.sendCode')} onPress={submit} />
      <View>
        <Row icon="incognito" label={t('welcome.anonymous')} hint={t('welcome.anonymousHint')} />
        <Row icon="car-outline" label={t('welcome.garage')} hint={t('welcome.garageHint')} />
      </View>
    </SignInScreen>
  );
}
