import { transferFile } from '../../lib/transfers';

export const PDF_TYPE = 'application/pdf';

/** A PDF of the API, in memory only. */
export const fetchPdf = (path) => transferFile({ url: path, responseType: 'blob' });
