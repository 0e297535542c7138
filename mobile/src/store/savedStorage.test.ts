import AsyncStorage from '@react-native-async-storage/async-storage';
import { readRefused, saved } from './saved';
import { MAX_RESPONSE_BYTES, MAX_SAVED_BYTES, savedStorage } from './savedStorage';

const fund = (number) => `/api/funds/00000000-0000-0000-0000-00000000000${number}/performance`;
const response = (data, loadedAt = 1) => ({ owner: 'client', data, loadedAt });
const write = (responses) => savedStorage.setItem('saved', { responses });
const read = async () => (await savedStorage.getItem('saved')).responses;

test('responses come back as they were, and only one that changed is written again', async () => {
  const responses = { '/api/todos': response({ text: 'कदंब "फंड"' }), '/api/sips': response([]) };
  await write(responses);
  expect(await read()).toEqual(responses);

  jest.clearAllMocks();
  await write({ ...responses, '/api/sips': response([], 2) });
  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(['saved:/api/sips']);
  await write({});
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('past the limit, main screens stay and the record seen longest ago goes', async () => {
  const large = 'x'.repeat(MAX_SAVED_BYTES * 0.3);
  await write({
    [fund(1)]: response(large, 2),
    [fund(2)]: response(large, 3),
    [fund(3)]: response(large, 4),
    '/api/holdings': response(large, 1),
    '/api/articles': response('₹'.repeat(MAX_RESPONSE_BYTES / 3), 5),
  });
  expect(Object.keys(await read()).sort()).toEqual([fund(2), fund(3), '/api/holdings']);
});

test('a refusal erases every response about that record, and no other', () => {
  const responses = { [`${fund(1)}?range=1M`]: response(1), [fund(1)]: response(2), [fund(2)]: response(3) };
  expect(saved.reducer({ responses }, readRefused(fund(1))).responses).toEqual({ [fund(2)]: response(3) });
});
