import { isRunningInExpoGo } from 'expo';
import { useDocumentAddress } from '../../hooks/useDocuments';
import { copyDocument } from '../../services/garage/documents';
import { layout } from '../garage/layout';
import { QueryState } from '../kit';
import { NoPreview } from './NoPreview';

function Pages({ document, onError }) {
  // Given a link, the library would download it into a cache that nothing clears.
  const copy = useDocumentAddress(document, copyDocument);
  if (!copy.data) return <QueryState query={copy} />;
  // Loaded here and not at the top, since it fails on import where its native half is missing.
  const Pdf = require('react-native-pdf').default;
  return (
    <Pdf source={{ uri: copy.data }} trustAllCerts={false} style={layout.fill} onError={onError} />
  );
}

export const PdfView = (props) => (isRunningInExpoGo() ? <NoPreview /> : <Pages {...props} />);
