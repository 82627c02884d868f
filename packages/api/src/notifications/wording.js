import { phrase } from '../lib/wording.js';

/** A notification's words in its reader's language: the same in the app and in e-mail. */
export function wordNotification({ locale, kind, params, association, actor }) {
  const values = { ...params, association, actor: actor ?? phrase(locale, 'someone') };
  return {
    title: phrase(locale, `notice.${kind}.title`, values),
    text: phrase(locale, `notice.${kind}.text`, values),
  };
}

export function wordMail(notification, url) {
  const { locale, kind, association, email } = notification;
  const values = { ...wordNotification(notification), association, url, context: kind };
  return {
    to: email,
    subject: phrase(locale, 'noticeMail.subject', values),
    text: phrase(locale, 'noticeMail.text', values),
  };
}
