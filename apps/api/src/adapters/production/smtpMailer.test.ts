import { expect, test } from 'vitest';
import { startSmtpServer } from '../../../test/smtpServer';
import { createSmtpMailer } from './smtpMailer';

const from = 'Car Spotting <hello@example.com>';
const message = { to: 'jan@example.com', subject: 'Hello', text: 'Plain part', html: '<p>HTML part</p>' };

test('delivers the text and the HTML part from the configured sender', async () => {
  const smtpServer = await startSmtpServer();

  await createSmtpMailer({ smtpUrl: smtpServer.url, from }).sendMail(message);

  expect(smtpServer.messages).toEqual([
    {
      sender: 'hello@example.com',
      recipients: ['jan@example.com'],
      source: expect.stringMatching(/Plain part.*<p>HTML part<\/p>/s),
    },
  ]);
});

test('authenticates with the percent-encoded credentials in the URL', async () => {
  const logins = [];
  const smtpServer = await startSmtpServer({
    onAuth({ username, password }, _session, callback) {
      logins.push({ username, password });
      callback(null, { user: username });
    },
  });
  const smtpUrl = smtpServer.url.replace('//', '//api%40example.com:pass%2Fword@');

  await createSmtpMailer({ smtpUrl, from }).sendMail(message);

  expect(logins).toEqual([{ username: 'api@example.com', password: 'pass/word' }]);
});

test('rejects when the server refuses the recipient', async () => {
  const smtpServer = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
  });

  const result = createSmtpMailer({ smtpUrl: smtpServer.url, from }).sendMail(message);

  await expect(result).rejects.toMatchObject({ code: 'EENVELOPE' });
});

test.each(['onConnect', 'onMailFrom'])('times out when the server stops answering in %s', async (handlerName) => {
  const smtpServer = await startSmtpServer({ [handlerName]: () => {} });

  const result = createSmtpMailer({ smtpUrl: smtpServer.url, from, timeoutMs: 500 }).sendMail(message);

  await expect(result).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
