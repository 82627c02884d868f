import { api, FILE_TIMEOUT_MS } from '../../lib/api';

export const PDF_TYPE = 'application/pdf';

/** A PDF of the API, in memory only. */
export const fetchPdf = (path) => api.get(path, { responseType: 'blob', timeout: FILE_TIMEOUT_MS });
