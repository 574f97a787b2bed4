import { AccessibilityInfo, Vibration } from 'react-native';

import { cuePlayer as iPhone } from '@/features/session/cues/player';
import { cuePlayer as android } from '@/features/session/cues/player.android';
import { cuePlayer as browser } from '@/features/session/cues/player.web';

import { fakeSpeech } from '../support/fakeSpeech';

const rep = (words) => ({ kind: 'rep', words });
const settle = () => new Promise(setImmediate);

afterEach(() => jest.clearAllMocks());

test('with VoiceOver on, it is the only voice, and speaks whatever the preference', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true).mockResolvedValueOnce(true);
  iPhone.play(rep('1'), true);
  iPhone.play(rep('2'), false);
  await settle();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['1'], ['2']]);
  expect(fakeSpeech.said).toEqual([]);
});

test('a cue that the iPhone refuses is dropped, and the next is spoken', async () => {
  jest.spyOn(fakeSpeech.api, 'say').mockRejectedValueOnce(new Error('The audio session is busy'));
  iPhone.play(rep('1'), true);
  iPhone.play(rep('2'), true);
  await settle();
  expect(fakeSpeech.said).toEqual(['2']);
});

test('the browser, which queues speech, is never left with more than the newest cue', () => {
  let queue = [];
  globalThis.SpeechSynthesisUtterance = function (text) {
    this.text = text;
  };
  globalThis.speechSynthesis = {
    speak: ({ text }) => queue.push(text),
    cancel: () => (queue = []),
  };
  ['8', '9', '10'].forEach((words) => browser.play(rep(words), true));
  browser.play(rep('11'), false);
  expect(queue).toEqual(['10']);
  browser.stop();
  expect(queue).toEqual([]);
});

test('Android gives each kind of cue its own vibration, unless cues are off', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  android.play(rep('1'), false);
  expect(vibrate).not.toHaveBeenCalled();
  ['tick', 'go', 'rep', 'advice', 'alarm'].forEach((kind) =>
    android.play({ kind, words: '' }, true)
  );
  expect(new Set(vibrate.mock.calls.map(String)).size).toBe(5);
});
