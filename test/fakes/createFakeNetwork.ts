import { BackendError, type BackendErrorReason } from '@silkfold/core/backend/BackendError';

/** Decides whether and when a request reaches the server. `execute` runs it there. */
type RequestInterceptor = (execute: () => unknown, name: string) => unknown;

/** The connection between one device and the fake server. */
export function createFakeNetwork() {
  const nextInterceptors = new Map<string, RequestInterceptor>();

  const network = {
    isOffline: false,
    /** The name of every request attempted, in order. */
    requests: [] as string[],
    /** Applies to every request. */
    interceptRequest: ((execute) => execute()) as RequestInterceptor,
    interceptNextRequest(name: string, interceptor: RequestInterceptor) {
      nextInterceptors.set(name, interceptor);
    },
    failNextRequest(name: string, reason: BackendErrorReason) {
      nextInterceptors.set(name, () => Promise.reject(new BackendError(reason)));
    },
    /** The server runs the next request called `name`, but the device gets no response. */
    dropNextResponse(name: string) {
      nextInterceptors.set(name, (execute) => {
        execute();
        throw new BackendError('unreachable');
      });
    },
    /** Resolves, once the server has run the next request called `name`, to the function that delivers its response. */
    holdNextResponse: (name: string) =>
      new Promise<() => void>((resolveHold) => {
        nextInterceptors.set(name, async (execute) => {
          try {
            return execute();
          } finally {
            await new Promise<void>((deliverResponse) => resolveHold(deliverResponse));
          }
        });
      }),
    async sendRequest(name: string, execute: () => unknown) {
      network.requests.push(name);
      if (network.isOffline) throw new BackendError('unreachable');
      const interceptor = nextInterceptors.get(name) ?? network.interceptRequest;
      nextInterceptors.delete(name);
      return interceptor(execute, name);
    },
  };
  return network;
}
