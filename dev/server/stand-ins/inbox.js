/** A mailer that keeps what it is given to send, and shows each message to `onMessage`. */
export function createInbox({ onMessage } = {}) {
  let messages = [];
  let down = false;

  return {
    async send({ to, subject, text }) {
      if (down) throw new Error('The mail server is down');
      messages.push({ to, subject, text });
      onMessage?.({ to, subject, text });
    },
    close() {},

    /** Newest first; everyone's if no address is given. */
    messagesTo: (address) =>
      messages.filter(({ to }) => !address || to === address.trim().toLowerCase()).reverse(),
    empty() {
      messages = [];
    },
    setDown(isDown) {
      down = isDown;
    },
  };
}

/** The sign-in code in a message, if it has one. */
export const signInCodeIn = (message) => message.text.match(/\b\d{6}\b/)?.[0];
