import { nativeSpeech } from '@modules/speech';
import { AccessibilityInfo } from 'react-native';

import type { CuePlayer } from './types';

// A cue that cannot be played, as during a phone call, is not worth interrupting a set for.
const ignore = (): void => undefined;

export const cuePlayer: CuePlayer = {
  play({ words }, wanted) {
    // iOS has no live regions. With VoiceOver on, its voice is the only one.
    AccessibilityInfo.isScreenReaderEnabled()
      .then(async (voiceOver) => {
        if (voiceOver) AccessibilityInfo.announceForAccessibility(words);
        else if (wanted) await nativeSpeech.say(words);
      })
      .catch(ignore);
  },
  stop: () => void nativeSpeech.stop().catch(ignore),
};
