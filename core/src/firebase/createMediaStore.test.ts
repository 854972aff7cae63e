import { createMediaStore } from './createMediaStore';

const URL_LIFETIME_MS = 100_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

/** The bucket answers after `latencyMs`, and refuses a URL that had expired when its request began. */
function createTestStore({ latencyMs = 1_000, status = 200 } = {}) {
  const createSignedUrls = jest.fn(async ({ requests }) => ({
    urls: requests.map(
      ({ key }) => `https://bucket.invalid/${key}?${Date.now() + URL_LIFETIME_MS}`,
    ),
    expiresInMs: URL_LIFETIME_MS,
  }));
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation((url, { signal }) => {
    const isExpired = Date.now() >= Number(url.split('?')[1]);
    return new Promise((resolve, reject) => {
      setTimeout(resolve, latencyMs, new Response('bytes', { status: isExpired ? 403 : status }));
      signal.addEventListener('abort', reject);
    });
  });
  const deleteMedia = jest.fn(async () => null);
  return {
    mediaStore: createMediaStore({ createSignedUrls, deleteMedia }),
    createSignedUrls,
    deleteMedia,
    fetchMock,
  };
}

function startUploads(mediaStore, fileCount) {
  return Promise.allSettled(
    Array.from({ length: fileCount }, (_, index) =>
      mediaStore.put(`key${index}`, new Uint8Array(1)),
    ),
  );
}

it('signs the keys of one tick 100 at a time', async () => {
  const { mediaStore, createSignedUrls } = createTestStore({ latencyMs: 1 });

  startUploads(mediaStore, 250);
  await jest.runAllTimersAsync();

  expect(createSignedUrls.mock.calls.map(([{ requests }]) => requests.length)).toEqual([
    100, 100, 50,
  ]);
});

it('deletes the keys of one tick in one request', async () => {
  const { mediaStore, deleteMedia } = createTestStore();

  await Promise.all([
    mediaStore.delete('first'),
    mediaStore.delete('second'),
    jest.runAllTimersAsync(),
  ]);

  expect(deleteMedia.mock.calls).toEqual([[{ keys: ['first', 'second'] }]]);
});

it('runs 4 transfers at a time', async () => {
  const { mediaStore, fetchMock } = createTestStore({ latencyMs: 1_000 });
  startUploads(mediaStore, 10);

  await jest.advanceTimersByTimeAsync(500);
  expect(fetchMock).toHaveBeenCalledTimes(4);

  await jest.advanceTimersByTimeAsync(1_000);
  expect(fetchMock).toHaveBeenCalledTimes(8);
});

it('completes transfers that were queued for longer than their URLs last', async () => {
  const { mediaStore } = createTestStore({ latencyMs: URL_LIFETIME_MS });

  const uploads = startUploads(mediaStore, 12);
  await jest.runAllTimersAsync();

  expect((await uploads).map(({ status }) => status)).toEqual(Array(12).fill('fulfilled'));
});

it('aborts a transfer that gets no answer, and starts the next', async () => {
  const { mediaStore, fetchMock } = createTestStore({ latencyMs: 3_600_000 });

  const uploads = startUploads(mediaStore, 5);
  await jest.runAllTimersAsync();

  expect((await uploads).map(({ reason: error }) => error.reason)).toEqual(
    Array(5).fill('unreachable'),
  );
  expect(fetchMock.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual(Array(5).fill(true));
});

it.each([
  [403, 'permission-denied'],
  [503, 'unreachable'],
])('does not return the body of a %i response as a photo', async (status, reason) => {
  const { mediaStore } = createTestStore({ status });

  await Promise.all([
    expect(mediaStore.get('key')).rejects.toMatchObject({ reason }),
    jest.runAllTimersAsync(),
  ]);
});

it('does not return a body that is shorter than its Content-Length as a photo', async () => {
  const { mediaStore, fetchMock } = createTestStore();
  fetchMock.mockResolvedValue(new Response('byt', { headers: { 'Content-Length': '5' } }));

  await Promise.all([
    expect(mediaStore.get('key')).rejects.toMatchObject({ reason: 'unreachable' }),
    jest.runAllTimersAsync(),
  ]);
});
