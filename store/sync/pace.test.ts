import { ServerRefusal } from '../../core/models/errors';
import { Pace } from './pace';

test.each([
  ['busy', 1250],
  ['tooMuchAtOnce', 5000],
])(
  'after the refusal %s, a page of 5,000 becomes one of %d',
  async (key, size) => {
    const pace = new Pace({ now: () => 0 }, 5000, 5000);
    const refusal = new ServerRefusal(429, {
      code: 'too_many',
      key,
      message: 'Wait.',
    });
    await expect(pace.time(5000, () => Promise.reject(refusal))).rejects.toBe(
      refusal,
    );
    expect(pace.size).toBe(size);
  },
);
