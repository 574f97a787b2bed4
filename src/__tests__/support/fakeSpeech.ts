// Stands in for the speech module, which keeps no queue: `speaking` is all that can be heard.
export const fakeSpeech = {
  said: [],
  speaking: null,
  wipe() {
    fakeSpeech.said = [];
    fakeSpeech.speaking = null;
  },
  api: {
    async say(words) {
      fakeSpeech.said.push(words);
      fakeSpeech.speaking = words;
    },
    async stop() {
      fakeSpeech.speaking = null;
    },
  },
};
