import { AxiosError, CanceledError } from 'axios';
import { api } from '../../src/lib/api';

/**
 * Keeps the requests that `matches` picks open until their `answer(body)`, their time-out or their
 * signal ends them. Returns them as they come.
 */
export function holdRequests(matches = () => true) {
  const held = [];
  const { adapter: answerAsBefore } = api.defaults;

  const hold = (config) =>
    new Promise((resolve, reject) => {
      if (config.timeout) setTimeout(() => reject(new AxiosError('timeout')), config.timeout);
      config.signal?.addEventListener('abort', () => reject(new CanceledError()));
      held.push({ ...config, answer: (data) => resolve({ config, data, status: 200 }) });
    });

  api.defaults.adapter = (config) => (matches(config) ? hold : answerAsBefore)(config);
  return held;
}
