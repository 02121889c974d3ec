import {createQueueSubscriber} from './createQueueSubscriber';

function createQueue() {
  const items = [];
  const callbacks = new Set();
  const subscribe = createQueueSubscriber({
    takeItems: () => items.splice(0),
    subscribe: onQueued => {
      const callback = () => onQueued();
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  });
  function addItem(item) {
    items.push(item);
    callbacks.forEach(callback => callback());
  }
  return {subscribe, addItem};
}

test('delivers an item that was queued before the subscription', async () => {
  const {subscribe, addItem} = createQueue();
  const listener = jest.fn();
  addItem('saved');

  subscribe(listener);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([['saved']]);
});

test('delivers an item once to each listener', () => {
  const {subscribe, addItem} = createQueue();
  const received = [];
  subscribe(item => received.push(`first ${item}`));
  subscribe(item => received.push(`second ${item}`));

  addItem('saved');

  expect(received).toEqual(['first saved', 'second saved']);
});

test('keeps a waiting item when the listener unsubscribes before delivery', async () => {
  const {subscribe, addItem} = createQueue();
  const laterListener = jest.fn();
  addItem('saved');
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();
  await Promise.resolve();

  subscribe(laterListener);
  await Promise.resolve();

  expect(laterListener.mock.calls).toEqual([['saved']]);
});
