import type { CuePlayer } from './types';

export const cuePlayer: CuePlayer = {
  play({ words }, wanted) {
    if (!wanted) return;
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(words), { lang: 'en-US' }));
  },
  stop: () => speechSynthesis.cancel(),
};
