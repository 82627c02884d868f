import { api } from '../../lib/api';
import { shareApiFile } from '../../lib/share';
import { useWrite } from '../../lib/writes';

export const useDownloadOwnData = () =>
  useWrite({
    send: () => shareApiFile('/me/export', { name: 'ograda.json', type: 'application/json' }),
  });

export const useSignOutElsewhere = (options) =>
  useWrite({ send: () => api.delete('/auth/other-sessions'), ...options });

export const useEraseAccount = (options) => useWrite({ send: () => api.delete('/me'), ...options });
