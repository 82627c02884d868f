import axios from 'axios';
import { doubtConnection, isOnline } from './connection';
import { AppError } from './errors';
import { currentSession, endSession } from './session';
import { API_URL } from './settings';

// For an answer whose body says nothing: a proxy's, or one that was asked for as bytes.
const CODE_OF_STATUS = {
  401: 'signed_out',
  403: 'not_allowed',
  404: 'not_found',
  413: 'too_large',
  429: 'too_many',
};

/** The API. A call resolves with the answer's body, or rejects with an `AppError`. */
export const api = axios.create({ baseURL: API_URL, timeout: null });

export function bearerHeader() {
  const session = currentSession();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

api.interceptors.request.use((request) => {
  if (!isOnline()) throw new AppError('offline');
  // A write may wait on the mail server or a store.
  request.timeout ??= request.method === 'get' ? 10_000 : 20_000;
  request.headers.set(bearerHeader(), false);
  return request;
});

api.interceptors.response.use(
  (response) => response.data,
  async (failure) => {
    if (!axios.isAxiosError(failure) || axios.isCancel(failure)) throw failure;

    const { status, data } = failure.response ?? {};
    if (!status) {
      doubtConnection();
      throw new AppError('unreachable');
    }
    // A late refusal of an earlier session must not end this one.
    const sentAs = failure.config.headers.get('Authorization');
    if (status === 401 && sentAs === bearerHeader().Authorization) await endSession();

    const code = data?.error?.code ?? CODE_OF_STATUS[status] ?? 'unavailable';
    throw new AppError(code, { ...data?.error, status });
  },
);
