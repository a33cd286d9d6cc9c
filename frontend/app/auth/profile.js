import { COUNTRIES } from '@driver-messaging/common/countries';
import { profileChange } from '@driver-messaging/common/schemas/account';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { AppMark } from '../../components/account/AppMark';
import { NicknameField } from '../../components/account/NicknameField';
import { SignInScreen } from '../../components/account/SignInScreen';
import { CountryPicker, FormField, SubmitButton, TextButton } from '../../components/kit';
import { useZodForm } from '../../hooks/useZodForm';
import { signOut, updateProfile } from '../../services/account';

const phoneCountry = () => COUNTRIES.find((code) => code === getLocales()[0].regionCode) ?? '';

export default function ProfileSetup() {
  const { t } = useTranslation('account');
  const form = useZodForm(profileChange, { nickname: '', country: phoneCountry() });
  const submit = form.submit(updateProfile);

  return (
    <SignInScreen
      lead={<AppMark />}
      heading={t('setup.heading')}
      explanation={t('setup.explanation')}
    >
      <FormField form={form} name="nickname" as={NicknameField} onSubmitEditing={submit} />
      <FormField form={form} name="country" as={CountryPicker} label={t('country')} />
      <SubmitButton form={form} label={t('setup.continue')} onPress={submit} />
      <TextButton label={t('setup.otherEmail')} onPress={signOut} />
    </SignInScreen>
  );
}
