import { DOCUMENT_TYPES } from '@driver-messaging/common/documents';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpload } from '../../hooks/useDocuments';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useZodForm } from '../../hooks/useZodForm';
import { eraseCopies } from '../../services/files';
import { documentForm } from '../../utils/garageForms';
import { goBack } from '../../utils/navigation';
import { optionsOf } from '../garage/options';
import { ChipsField, colors, FormField, Screen, SubmitButton } from '../kit';
import { FileField } from './FileField';

function ProgressBar({ label, percent }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

export function UploadScreen({ vehicle }) {
  const { t } = useTranslation('garage');
  const { upload, progress } = useUpload(vehicle.id);
  const form = useZodForm(documentForm, { file: null, title: '', type: 'registration' });
  const { isDirty, errors } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const [suggested, setSuggested] = useState('');
  const uploading = progress !== null;
  const percent = Math.round(progress * 100);

  useEffect(() => eraseCopies, []);

  function takeFile({ name }) {
    form.trigger('file');
    // A title that the user wrote is kept; one that came from the last file's name is not.
    if (form.getValues('title') !== suggested) return;
    const title = name.replace(/\.\w+$/, '');
    setSuggested(title);
    form.setValue('title', title);
    form.clearErrors('title');
  }

  async function save(values) {
    await upload(values);
    allowLeaving();
    goBack();
  }

  const idleLabel = t(errors.root ? 'kit:tryAgain' : 'documents.upload');
  const label = uploading ? t('documents.uploading', { percent }) : idleLabel;

  return (
    <Screen
      white
      title={t('documents.add')}
      subtitle={vehicle.plate}
      footer={
        <>
          {uploading && <ProgressBar label={label} percent={percent} />}
          <SubmitButton form={form} label={label} onPress={form.submit(save)} />
        </>
      }
    >
      <FormField
        form={form}
        name="file"
        as={FileField}
        label={t('documents.file')}
        hint={t('documents.fileHint')}
        disabled={uploading}
        onChange={takeFile}
      />
      <FormField
        form={form}
        name="title"
        label={t('title')}
        selectTextOnFocus
        readOnly={uploading}
      />
      <FormField
        form={form}
        name="type"
        as={ChipsField}
        label={t('type')}
        options={optionsOf(DOCUMENT_TYPES, 'documents.types', t)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  done: { height: '100%', backgroundColor: colors.ink },
});
