import { nickname } from '@driver-messaging/common/schemas/account';
import { useTranslation } from 'react-i18next';
import { Input } from '../kit';

export function NicknameField({ value, error, ...props }) {
  const { t } = useTranslation('account');
  const problem = nickname.safeParse(value).error?.issues[0].message;
  // A name that is still too short is not a mistake yet, but a contact is one at once.
  const contact = problem?.startsWith('contact_') ? problem : undefined;
  return (
    <Input
      label={t('nickname.label')}
      hint={t('nickname.hint')}
      value={value}
      error={error ?? contact}
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
