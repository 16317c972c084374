import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export default async function openMailbox() {
  const letters: { to: string; source: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      text(stream).then(source => {
        letters.push({ to: envelope.rcptTo[0].address, source });
        done();
      }, done);
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    url: `smtp://127.0.0.1:${socket.address().port}`,
    letters,
    close: () =>
      new Promise(resolve => {
        smtp.close(resolve);
      }),
  };
}
