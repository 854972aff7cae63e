import { BackendError } from '@silkfold/core/backend/BackendError';

import { flushPromises } from '../sync/testDevice';

/** Holds each request of `backend`, and then its response, until the schedule delivers or loses it. */
export function createManualLink(backend) {
  const messages = [];
  const lateMessages = [];

  backend.interceptRequest = (execute) =>
    new Promise((resolve, reject) => {
      const enqueueMessage = (deliver) =>
        messages.push({ deliver, timeOut: () => reject(new BackendError('unreachable')) });
      enqueueMessage(() => {
        try {
          const response = execute();
          enqueueMessage(() => resolve(response));
        } catch (error) {
          enqueueMessage(() => reject(error));
        }
      });
    });

  const removeMessage = (index) => messages.splice(index % messages.length, 1)[0];

  return {
    deliverMessage: (index) => removeMessage(index)?.deliver(),
    dropMessage: (index) => removeMessage(index)?.timeOut(),
    /** The device times out, but the message still arrives with deliverLateMessages. */
    delayMessage(index) {
      const message = removeMessage(index);
      message?.timeOut();
      if (message) lateMessages.push(message);
    },
    deliverLateMessages: () => lateMessages.splice(0).forEach((message) => message.deliver()),
    /** Each round delivers every message in flight, in order. */
    async deliverMessages(maxRoundCount = Infinity) {
      for (let roundIndex = 0; roundIndex < maxRoundCount; roundIndex += 1) {
        await flushPromises();
        if (messages.length === 0) return;
        messages.splice(0).forEach((message) => message.deliver());
      }
    },
  };
}
