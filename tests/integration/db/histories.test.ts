import { simulate } from '../../soak/simulate';

// `npm run test:soak` plays 10,000.
it.each([0, 25, 50, 75])(
  'loses and revives nothing in the 25 random histories after seed %d',
  async (after) => {
    let certainCount = 0;
    for (let seed = after + 1; seed <= after + 25; seed += 1)
      certainCount += (await simulate(seed)).certain;
    expect(certainCount).toBeGreaterThan(400);
  },
);
