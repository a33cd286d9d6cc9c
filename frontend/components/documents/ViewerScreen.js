import { dateOf } from '@driver-messaging/common/dates';
import { documentFileName, PDF_MIME } from '@driver-messaging/common/documents';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useDeleteDocument, useDocuments } from '../../hooks/useDocuments';
import { eraseCopies, shareCopy } from '../../services/files';
import { copyDocument, getDocumentLink } from '../../services/garage/documents';
import { formatDate, formatSize } from '../../utils/garageFormat';
import { joinParts } from '../../utils/wording';
import { goBack } from '../../utils/navigation';
import { layout } from '../garage/layout';
import { MissingScreen } from '../garage/MissingScreen';
import { Button, Screen } from '../kit';
import { NoPreview } from './NoPreview';
import { PdfView } from './PdfView';
import { PhotoView } from './PhotoView';

function Actions({ document }) {
  const { t } = useTranslation('garage');
  const confirm = useConfirm();
  const deleteDocument = useDeleteDocument();
  const options = { onError: useToast().showError };
  const file = { name: documentFileName(document), mime: document.mime };

  // The link on show may have expired by now, so sharing takes a new one.
  const share = useMutation({
    ...options,
    mutationFn: async () => copyDocument(document, (await getDocumentLink(document.id)).url),
    onSuccess: (uri) => void shareCopy(uri, file).catch(options.onError),
  });
  const remove = useMutation({
    ...options,
    mutationFn: () => deleteDocument(document).then(goBack),
  });

  async function askToDelete() {
    const agreed = await confirm({
      icon: 'trash-can-outline',
      title: t('documents.deleteQuestion'),
      message: t('cannotUndo'),
      confirmLabel: t('kit:delete'),
      destructive: true,
    });
    if (agreed) remove.mutate();
  }

  return (
    <View style={layout.pair}>
      <Button
        variant="secondary"
        icon="trash-can-outline"
        label={t('kit:delete')}
        busy={remove.isPending}
        style={layout.grow}
        onPress={askToDelete}
      />
      <Button
        icon="share-variant-outline"
        label={t('documents.share')}
        busy={share.isPending}
        style={layout.grow}
        onPress={() => share.mutate()}
      />
    </View>
  );
}

function Viewer({ document }) {
  const { t } = useTranslation('garage');
  const [failed, setFailed] = useState(false);
  const Preview = document.mime === PDF_MIME ? PdfView : PhotoView;
  useEffect(() => eraseCopies, []);

  return (
    <Screen
      scroll={false}
      title={document.title}
      subtitle={joinParts(
        t(`documents.types.${document.type}`),
        formatDate(dateOf(new Date(document.createdAt))),
        formatSize(document.sizeBytes),
      )}
      footer={<Actions document={document} />}
    >
      {failed ? (
        <NoPreview onRetry={() => setFailed(false)} />
      ) : (
        <Preview document={document} onError={() => setFailed(true)} />
      )}
    </Screen>
  );
}

export function ViewerScreen({ vehicle }) {
  const { t } = useTranslation('garage');
  const { documentId } = useLocalSearchParams();
  const query = useDocuments(vehicle.id);
  const document = query.data?.find(({ id }) => id === documentId);
  if (document) return <Viewer document={document} />;

  return (
    <MissingScreen
      title={t('tabs.documents')}
      query={query}
      icon="file-remove-outline"
      gone={t('documents.gone')}
    />
  );
}
