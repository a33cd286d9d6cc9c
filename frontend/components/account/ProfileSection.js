import { profileChange } from '@driver-messaging/common/schemas/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useZodForm } from '../../hooks/useZodForm';
import { updateProfile } from '../../services/account';
import { FormField, OptionSheet, Row, Sheet, SubmitButton } from '../kit';
import { useCountryOptions } from '../kit/Country';
import { NicknameField } from './NicknameField';
import { Section } from './Section';

function NicknameSheet({ nickname, onClose }) {
  const { t } = useTranslation('account');
  const form = useZodForm(profileChange, { nickname: nickname ?? '' });
  const save = form.submit((change) => updateProfile(change).then(onClose));
  return (
    <Sheet title={t('nickname.title')} dirty={form.formState.isDirty} onClose={onClose}>
      <FormField form={form} name="nickname" as={NicknameField} onSubmitEditing={save} />
      <SubmitButton form={form} label={t('kit:save')} onPress={save} />
    </Sheet>
  );
}

export function ProfileSection({ profile: { email, nickname, country } }) {
  const { t } = useTranslation('account');
  const toast = useToast();
  const countries = useCountryOptions();
  const [editing, setEditing] = useState(null);
  const close = () => setEditing(null);

  return (
    <Section title={t('settings.profile')}>
      <Row
        icon="account-outline"
        label={t('nickname.title')}
        hint={nickname ?? t('nickname.none')}
        onPress={() => setEditing('nickname')}
      />
      <Row
        icon="earth"
        label={t('country')}
        hint={t(`countries:${country}`)}
        onPress={() => setEditing('country')}
      />
      <Row icon="email-lock" label={t('settings.email')} hint={email} />
      {editing === 'nickname' && <NicknameSheet nickname={nickname} onClose={close} />}
      {editing === 'country' && (
        <OptionSheet
          title={t('country')}
          options={countries}
          value={country}
          onChange={(value) => updateProfile({ country: value }).catch(toast.showError)}
          onClose={close}
        />
      )}
    </Section>
  );
}
