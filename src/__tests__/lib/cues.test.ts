import {
  absent,
  getDown,
  getUp,
  hold,
  plank,
  pushup,
  squat,
  stand,
} from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { walkBack, walkOut, walkTo } from '@/features/pose/scripted/walking';
import { minutesEarned } from '@/features/session/lib/cues';
import { createVoice, speakingMs } from '@/features/session/lib/voice';

import {
  coachFrames,
  COUNTDOWN,
  FILMING,
  scenesAtHome,
  spokenIn,
  wholeVisit,
  withTilt,
} from '../support/coaching';
import { nudgePhone } from '../support/otherMoves';

const transcript = (exercise, script) => spokenIn(scenesAtHome(exercise, wholeVisit(script)));
const counts = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => String(from + at));
const ready = stand(6000);
const sag = (ms) => plank(ms, { hipAngle: 140, bend: 'sag' });

describe('from propping the phone to coming back for Finish', () => {
  test('a good set of squats', () => {
    expect(transcript('squat', [ready, squat({ reps: 12 }), stand(1000)])).toEqual([
      ...COUNTDOWN,
      ...counts(1, 9),
      '10. 10 minutes earned',
      '11',
      '12',
      '12 minutes earned',
    ]);
  });

  test('a good set of pushups', () => {
    const set = [getDown(pushup()), hold(4500), pushup({ reps: 5 }), hold(500), getUp()];
    expect(transcript('pushup', set)).toEqual([...COUNTDOWN, ...counts(1, 5), '5 minutes earned']);
  });

  test('a shallow set, put right at the end', () => {
    const set = [ready, squat({ reps: 10, depth: 0.18 }), squat({ reps: 2 }), stand(1000)];
    expect(transcript('squat', set)).toEqual([
      ...COUNTDOWN,
      ...Array(5).fill('Go lower'),
      '1',
      '2',
      '2 minutes earned',
    ]);
  });

  test('a good plank', () => {
    expect(transcript('plank', [getDown(plank(1)), plank(24_500), getUp()])).toEqual([
      ...COUNTDOWN,
      'Holding. 10 seconds to go',
      '5 seconds to go',
      '10 seconds. 1 minute earned',
      '20 seconds. 2 minutes earned',
      'Hold ended',
    ]);
  });

  test('a plank broken three times at 9 s, then held for 12 s', () => {
    const tries = [plank(12_000), sag(2500), plank(9000), sag(2500), plank(9000), sag(2500)];
    const broken = [
      'Lift your hips',
      'Hold broken. The 10 seconds start again',
      expect.stringMatching(/^Holding. [7-9] seconds to go$/),
      '5 seconds to go',
    ];
    expect(transcript('plank', [getDown(plank(1)), tries, plank(12_000), getUp()])).toEqual([
      ...COUNTDOWN,
      'Holding. 10 seconds to go',
      '5 seconds to go',
      ...broken,
      ...broken,
      ...broken,
      '10 seconds. 1 minute earned',
      'Hold ended',
    ]);
  });

  test('walking out, and coming back', () => {
    const away = [walkOut('left'), hold(11_500), walkBack(), stand(1000)];
    expect(transcript('squat', [ready, squat({ reps: 2 }), away, squat(), stand(1000)])).toEqual([
      ...COUNTDOWN,
      '1',
      '2',
      '2 minutes earned',
      "Can't see you. Move right",
      "Can't see you. Move right",
      'Counting again',
      '3',
      '3 minutes earned',
    ]);
  });
});

const wordsFor = (exercise, script, filming) => spokenIn(scenesAtHome(exercise, script, filming));

test('a piked plank is corrected every 5 s for as long as it lasts', () => {
  expect(wordsFor('plank', plank(35_000, { hipAngle: 140 }))).toEqual([
    ...COUNTDOWN,
    ...Array(6).fill('Lower your hips'),
  ]);
});

test('a hold that restarts before its break could be told says both at once', () => {
  expect(wordsFor('plank', [plank(9000), sag(1000), plank(2000)]).slice(-2)).toEqual([
    'Lift your hips',
    expect.stringMatching(/^Hold broken. (9|10) seconds to go$/),
  ]);
});

test('leaving during the countdown says so at once, and the countdown starts over', () => {
  expect(wordsFor('squat', [stand(1000), absent(3000), stand(6500)])).toEqual([
    '5',
    '4',
    'Get into view. Show your whole body',
    ...COUNTDOWN,
  ]);
});

test('someone who is not found is told what to show, once there has been time to prop the phone', () => {
  const kneesHidden = { confidence: { knee: 0.2 } };
  expect(wordsFor('squat', stand(5500), kneesHidden)).toEqual([]);
  expect(wordsFor('squat', stand(20_000), kneesHidden)).toEqual(
    Array(2).fill('Get into view. Knees out of view')
  );
});

test('someone who stays too close is told, though not while they could be pressing Finish', () => {
  const atThePhone = (ms) => wordsFor('squat', [stand(6500), walkTo({ z: -2 }), hold(ms)]).at(-1);
  expect(atThePhone(2500)).toBe('Go');
  expect(atThePhone(5000)).toBe("Can't see you. Too close. Move back");
});

test('someone who is too close in the middle of a plank is told at once', () => {
  const script = [plank(8000), nudgePhone({ distance: -1.8 }), hold(2000)];
  expect(wordsFor('plank', script, { yaw: 60 }).at(-1)).toBe("Can't see you. Too close. Move back");
});

describe('sight that is only at risk', () => {
  const headCutOff = { yaw: 20, distance: 1.5, height: 0.5, pitch: -8 };

  test('is mentioned while nothing counts', () => {
    expect(wordsFor('squat', stand(10_000), headCutOff).at(-1)).toBe('Show your whole body');
  });

  test('is not mentioned in a set that counts, however slow', () => {
    const words = wordsFor('squat', [stand(6500), squat({ reps: 8, ms: 5000 })], headCutOff);
    expect(words.slice(words.lastIndexOf('2'))).toEqual(counts(2, 8));
  });

  test('is not mentioned in a hold', () => {
    const scenes = coachFrames(
      'plank',
      withTilt(perform(plank(10_000), FILMING.plank), () => ({ roll: 20 }))
    );
    expect(scenes.at(-1).status).toMatchObject({ title: 'Holding', line: 'Set the phone level' });
    expect(spokenIn(scenes)).toEqual([...COUNTDOWN, 'Holding. 10 seconds to go']);
  });
});

test('in a fast set with some shallow reps, advice never talks over a count', () => {
  const fast = { ms: 800, depth: 0.6 };
  const round = [squat({ ...fast, reps: 6 }), squat({ ...fast, reps: 3, depth: 0.18 })];
  const cues = scenesAtHome('squat', [stand(6500), round, round, round]).filter(({ cue }) => cue);
  const clashes = cues.filter(
    ({ cue, at }, index) =>
      cue.kind === 'advice' && at < cues[index - 1].at + speakingMs(cues[index - 1].cue.words)
  );
  expect(spokenIn(cues).filter((words) => words === 'Go lower')).toHaveLength(3);
  expect(clashes).toEqual([]);
});

test('advice that the next count would cut short waits until a count is missed', () => {
  const [first] = scenesAtHome('squat', stand(7000)).slice(-1);
  const voice = createVoice(first, 0, 10);
  const slowDown = { kind: 'hint', title: 'Slow down', line: null, cause: null };
  const heard = Array.from({ length: 60 }, (_, tick) => {
    const now = tick * 100;
    const reps = Math.floor(now / 800) - Number(now >= 4800);
    return voice({ ...first, reps, status: reps >= 2 ? slowDown : first.status }, now)?.words;
  });
  expect(heard.filter(Boolean)).toEqual([...counts(1, 5), 'Slow down', '6']);
});

test('passing through a plank is not announced as a hold', () => {
  const spoken = wordsFor('plank', [sag(8000), plank(600), sag(3000)]);
  expect(new Set(spoken.slice(COUNTDOWN.length))).toEqual(new Set(['Lift your hips']));
});

test('sight that is lost twice in a row is announced twice', () => {
  const gone = [absent(3500), stand(2000)];
  const lostAndFound = ["Can't see you. Show your whole body", 'Counting again'];
  expect(wordsFor('squat', [stand(6500), gone, gone])).toEqual([
    ...COUNTDOWN,
    ...lostAndFound,
    ...lostAndFound,
  ]);
});

test('tries that fail are not taken for the end of a set', () => {
  const script = [stand(6500), squat(), squat({ reps: 4, depth: 0.18 })];
  expect(wordsFor('squat', script)).not.toContain('1 minute earned');
});

test('minutes are spoken as a person would say them', () => {
  expect([10, 5, 25].map((rateTenths) => minutesEarned(1, rateTenths))).toEqual([
    '1 minute earned',
    '0.5 minutes earned',
    '2.5 minutes earned',
  ]);
});
