import * as limits from '@driver-messaging/common/limits';
import { i18n } from '../services/i18n';

/** The words for an error's code, in the reader's language. */
export const errorText = ({ code }) =>
  i18n.t([`errors:${code}`, 'errors:internal'], { replace: { ...limits } });
