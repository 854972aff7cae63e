import { processInTimeSlices } from './timeSlices';

afterEach(() => jest.restoreAllMocks());

it('lets a timer run once a slice has used its time', async () => {
  const events = [];
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => time);
  setTimeout(() => events.push('timer'), 0);

  await processInTimeSlices(['a', 'b', 'c'], {}, (item) => {
    events.push(item);
    time += 15;
  });

  expect(events).toEqual(['a', 'b', 'timer', 'c']);
});

it('rejects before the next item once the signal aborts', async () => {
  const controller = new AbortController();
  const processItem = jest.fn(() => controller.abort());

  const task = processInTimeSlices(['a', 'b'], { signal: controller.signal }, processItem);

  await expect(task).rejects.toThrow('Aborted at index 1 of 2 items');
  expect(processItem).toHaveBeenCalledTimes(1);
});
