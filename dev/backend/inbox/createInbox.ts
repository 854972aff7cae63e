import { simpleParser } from 'mailparser';
import { createServer, type Server } from 'node:http';
import { SMTPServer } from 'smtp-server';

import { renderInboxPage } from './renderInboxPage';

const MAX_MESSAGE_COUNT = 1000;

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Returns an SMTP server that keeps every message in memory, and an HTTP server that shows them. */
export function createInbox(onMessage?: (message: InboxMessage) => void): {
  smtpServer: SMTPServer;
  httpServer: Server;
} {
  // Newest first.
  let messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        const message = { to, subject, text, html: html || '' };
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));

  const httpServer = createServer((request, response) => {
    const [pathname] = (request.url ?? '').split('?');
    if (pathname === '/api/messages') {
      response.writeHead(200, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(messages, ['to', 'subject', 'text']));
    } else if (pathname === '/') {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
      response.end(renderInboxPage(messages));
    } else {
      response.writeHead(404).end();
    }
  });

  return { smtpServer, httpServer };
}
