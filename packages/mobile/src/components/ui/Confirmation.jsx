import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../lib/i18n';
import { onSessionEnd } from '../../lib/session';
import { createStore, useStore } from '../../lib/store';
import { Button } from './Button';
import { SheetFrame } from './SheetFrame';

const asked = createStore(null);

// A layer can cover another only from inside it, so the host that mounted last asks.
const hosts = createStore([]);

onSessionEnd(() => asked.get()?.answer(false));

/**
 * Asks before something is done, and resolves with true or false. `text` says what will follow,
 * and `action` is the button's verb.
 */
export function askToConfirm({ title, text, action, cancel, danger = true }) {
  asked.get()?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed) {
      asked.set(null);
      resolve(confirmed);
    }
    asked.set({ title, text, action, cancel, danger, answer });
  });
}

export const askToDiscard = () =>
  askToConfirm({
    title: i18n.t('discard.title'),
    text: i18n.t('discard.text'),
    action: i18n.t('discard.action'),
    cancel: i18n.t('discard.cancel'),
  });

export function ConfirmationHost() {
  const { t } = useTranslation();
  const id = useId();
  const question = useStore(asked);
  const isOnTop = useStore(hosts).at(-1) === id;

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  if (!question || !isOnTop) return null;
  const { title, text, action, cancel = t('cancel'), danger, answer } = question;
  return (
    <SheetFrame
      title={title}
      text={text}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            variant={danger ? 'danger' : 'accent'}
            label={action}
            onPress={() => answer(true)}
          />
          <Button variant="plain" label={cancel} onPress={() => answer(false)} />
        </>
      }
    />
  );
}
