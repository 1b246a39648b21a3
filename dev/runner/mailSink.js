const { EventEmitter, once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { LOOPBACK_HOST, listenOnLoopback } = require('./network');

const MAIL_TIMEOUT_MS = 30000;

/** Starts an SMTP server that delivers nothing and calls `onMail({ to, subject, text })`. */
async function startMailSink({ port, onMail }) {
  const recipientEvents = new EventEmitter();

  async function receiveMail(stream, { rcptTo }) {
    const { subject, text } = await simpleParser(stream);
    for (const { address } of rcptTo) {
      const mail = { to: address, subject, text };
      onMail(mail);
      recipientEvents.emit(address, mail);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      receiveMail(stream, session.envelope).then(callback, callback),
  });
  smtpServer.on('error', error => console.error(`SMTP sink: ${error.message}`));
  const boundPort = await listenOnLoopback(smtpServer.server, port);

  return {
    serverSettings: {
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(boundPort),
      SMTP_FROM: 'no-reply@floorsight.example',
      SMTP_TLS: 'none',
      SMTP_USERNAME: '',
      SMTP_PASSWORD: '',
    },
    /** Resolves with the next mail to `address`, so call it before the mail is sent. */
    async waitForMail(address) {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      const [mail] = await once(recipientEvents, address, { signal });
      return mail;
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

module.exports = { startMailSink };
