import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { isTemporary } from './errors';
import { newId } from './ids';
import { refreshEntities } from './query-client';
import { toastError } from './toast';

let savedAt = -Infinity;

/** A form that moves on after its save still differs from its defaults, but has nothing to lose. */
export const hasJustSaved = () => performance.now() - savedAt < 1000;

/** A form checked by the schema that also checks its route. */
export const useSchemaForm = (schema, defaultValues, options) =>
  useForm({ resolver: zodResolver(schema), defaultValues, ...options });

/** Puts a refusal under the fields that it concerns. False if the form has none of them. */
function showOnForm(form, error, fieldFor) {
  const field = fieldFor?.[error.code];
  const refused = Object.entries(field ? { [field]: error.code } : (error.fields ?? {})).filter(
    ([name]) => form?.getValues(name) !== undefined,
  );
  refused.forEach(([name, message], index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return refused.length > 0;
}

/**
 * A change sent to the API. `run(input)` sends it and never rejects: it resolves with the answer,
 * or with undefined once the failure is shown. `submit()` does that with the form's checked values.
 *
 * @param {object} options
 * @param {(input: any, id: string) => Promise<any>} options.send `id` stays the same while the
 *   same input is tried again, so a create that carries it happens once.
 * @param {string[]} [options.entities] What it changes. They are refetched before `onSuccess`.
 * @param {object} [options.form] Gets the API's `fields` as its errors.
 * @param {Record<string, string>} [options.fieldFor] The field under which to show an error code.
 * @param {(answer: any, input: any) => any} [options.onSuccess]
 * @param {(error: Error, input: any) => boolean} [options.onError] True if it showed the error.
 */
export function useWrite({ send, entities = [], form, fieldFor, onSuccess, onError }) {
  const attempt = useRef({}).current;
  useEffect(() => () => void attempt.hideRetry?.(), [attempt]);

  const { mutateAsync, isPending, variables, data, error, reset } = useMutation({
    mutationFn: (input) => send(input, attempt.id),
    onSuccess: () => refreshEntities(entities),
    // A refusal often means that the screen is out of date.
    onError: ({ status }) => void ([403, 404, 409].includes(status) && refreshEntities(entities)),
  });

  function showFailure(failure, input) {
    if (failure.status === 401 || onError?.(failure, input) === true) return;
    if (showOnForm(form, failure, fieldFor)) return;
    const hide = toastError(failure, attempt.again);
    if (isTemporary(failure)) attempt.hideRetry = hide;
  }

  async function start(input, again) {
    if (attempt.running) return undefined;
    attempt.hideRetry?.();
    const fingerprint = JSON.stringify([input]);
    if (fingerprint !== attempt.fingerprint) attempt.id = newId();
    Object.assign(attempt, { fingerprint, again, running: true });
    try {
      const answer = await mutateAsync(input);
      attempt.fingerprint = null;
      savedAt = performance.now();
      await onSuccess?.(answer, input);
      return answer;
    } catch (failure) {
      showFailure(failure, input);
      return undefined;
    } finally {
      attempt.running = false;
    }
  }

  const run = (input) => start(input, () => run(input));
  const submit = () => form.handleSubmit((values) => start(values, submit))();

  return { run, submit, isPending, variables, data, error, reset };
}
