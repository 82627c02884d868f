import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { act, cleanup, renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { ServicesProvider } from '../../src/contexts/Services';
import { api } from '../../src/lib/api';
import { beginSession, endSession } from '../../src/lib/session';
import { aMembership, USER } from './people';

export { act, fireEvent, screen } from 'expo-router/testing-library';
export { aMembership, USER };

export const pageOf = (...items) => ({ items, next: null });

/** An answer with which the API refuses. */
export const refusal = (status, code, details) => ({ status, error: { code, ...details } });

/**
 * Answers the app's requests from `{ 'GET /path': body }`, where a body may be a function of the
 * request. Anything else is not found. Returns the requests as they come.
 */
export function answerRequests(answers) {
  const requests = [];
  api.defaults.adapter = async (config) => {
    const { method, url, params, headers, data } = config;
    const route = `${method.toUpperCase()} ${url}`;
    const request = {
      route,
      params,
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    requests.push(request);

    const answer = route in answers ? answers[route] : refusal(404, 'not_found');
    const body = typeof answer === 'function' ? await answer(request) : answer;
    const response = { config, data: body, headers: {}, status: body?.error ? body.status : 200 };
    if (body?.error) throw new AxiosError(route, undefined, config, null, response);
    return response;
  };
  return requests;
}

/** Lets what is under way finish. The router's test tools put Jest's fake timers in place. */
export const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app at `url`, signed in unless `user` is null. */
export async function openApp(
  url,
  { user = USER, memberships = [aMembership()], answers, services = {} } = {},
) {
  const requests = answerRequests({
    'GET /me': user,
    'GET /me/memberships': pageOf(...memberships),
    ...answers,
  });
  if (user) await beginSession({ token: 'session-token', user });

  const app = renderRouter(path.join(__dirname, '../../app'), {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  });
  // The session, the saved cache, the memberships and the screen's own data come one after another.
  for (let step = 0; step < 4; step += 1) await settle();
  return { requests, unmount: app.unmount, pathname: () => app.getPathname() };
}

afterEach(async () => {
  cleanup();
  await endSession();
  if (setTimeout.clock) await jest.advanceTimersByTimeAsync(5000);
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  jest.clearAllMocks();
});
