import { readBody } from '@/features/counting/body/body';
import { mismatch } from '@/features/counting/body/identity';
import { stand } from '@/features/pose/scripted/moves';

import { film } from '../support/counting';

const standing = (filming) =>
  readBody(film('squat', stand(100), { yaw: 0, distance: 4, ...filming })[0]);

test.each([
  ['moved aside', { pan: 8.5 }],
  ['come nearer', { distance: 3.3 }],
])(
  'a body that has %s is someone else at once, but not a quarter of a second later',
  (_, change) => {
    const isSame = (startTs) => mismatch(standing(), standing({ ...change, startTs })) <= 1;
    expect([isSame(30), isSame(250)]).toEqual([false, true]);
  }
);
