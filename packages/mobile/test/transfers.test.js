import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { api } from '../src/lib/api';
import { transferFile } from '../src/lib/transfers';
import { holdRequests } from './support/held-requests';

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function beginTransfer() {
  const held = holdRequests();
  const outcome = jest.fn();
  transferFile({ url: '/file' }).then(outcome, ({ code }) => outcome(code));
  await wait(0);
  return { request: held[0], outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test.each(['onUploadProgress', 'onDownloadProgress'])(
  'a file that keeps moving may take ten minutes (%s)',
  async (onProgress) => {
    const { request, outcome } = await beginTransfer();
    for (let minute = 1; minute <= 10; minute += 1) {
      await wait(60);
      request[onProgress]({ progress: minute / 10 });
    }
    request.answer('arrived');
    await wait(0);
    expect(outcome).toHaveBeenCalledWith('arrived');
  },
);

test('a file that has stopped has the connection checked, and is given up after two minutes', async () => {
  const { outcome } = await beginTransfer();
  NetInfo.refresh.mockClear();
  await wait(10);
  expect(NetInfo.refresh).toHaveBeenCalled();
  await wait(105);
  expect(outcome).not.toHaveBeenCalled();
  await wait(10);
  expect(outcome).toHaveBeenCalledWith('unreachable');
});

test('a file that has stopped is given up within 15 seconds when the app is offline', async () => {
  const { outcome } = await beginTransfer();
  onlineManager.setOnline(false);
  await wait(15);
  expect(outcome).toHaveBeenCalledWith('unreachable');
});

test('a request without a file has 10 seconds in all', async () => {
  holdRequests();
  const outcome = api.get('/me').catch(({ code }) => code);
  await wait(10);
  expect(await outcome).toBe('unreachable');
});
