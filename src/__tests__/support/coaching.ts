import { perform } from '@/features/pose/scripted/perform';
import { createCoach } from '@/features/session/lib/coach';

/** What the Session screen would show after each frame of a script, with the frame's time. */
export function scenesOf(exercise, script, scene = {}) {
  const coach = createCoach(exercise, 0);
  return perform(script, scene).map((frame) => {
    coach.see(frame, frame.ts);
    return { ...coach.sceneAt(frame.ts), at: frame.ts };
  });
}

/** Each different notice in turn, as "title / line", with when it came up. */
export function noticesIn(scenes) {
  return scenes
    .map(({ status, at }) => ({
      at,
      words: [status.title, status.line].filter(Boolean).join(' / '),
    }))
    .filter(({ words }, index, all) => words !== all[index - 1]?.words);
}
