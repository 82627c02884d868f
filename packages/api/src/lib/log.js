import pino from 'pino';

const EMAIL_ADDRESS = /[\w.+'%-]+@[\w-]+(\.[\w-]+)+/g;

// Drivers attach rows, recipients and requests to their errors, so only these parts are logged.
const describeFault = (error) => ({
  code: error.code,
  stack: String(error.stack ?? error).replace(EMAIL_ADDRESS, '<address>'),
  cause: error.cause && describeFault(error.cause),
});

export const createLog = (config, destination) =>
  pino({ level: config.LOG_LEVEL, serializers: { err: describeFault } }, destination);
