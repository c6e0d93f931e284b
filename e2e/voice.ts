import { msToSay } from '@/test/support/standIns';

/**
 * Runs in the page. Like a browser's engine, it holds utterances until it has started, and cancel
 * drops them. If it is `paced`, each takes as long as a voice would.
 */
function installEngine({ voices, startsAfter, speakThrows, paced }) {
  let started = !startsAfter;
  let waiting = [];
  let timer;

  function begin() {
    const [utterance] = engine.queue;
    if (!paced || !utterance) return;
    utterance.onstart();
    timer = setTimeout(
      () => {
        engine.finished.push(engine.queue.shift().text);
        utterance.onend();
        begin();
      },
      window.msToSay(utterance.text) / utterance.rate,
    );
  }

  const engine = {
    calls: [],
    heard: [],
    finished: [],
    queue: [],
    getVoices() {
      if (voices === 'throw') throw new Error('no voices');
      return started ? voices.map((lang) => ({ lang, voiceURI: lang, name: lang })) : [];
    },
    cancel() {
      engine.calls.push('stop');
      clearTimeout(timer);
      [waiting, engine.finished] = [[], []];
      for (const utterance of engine.queue.splice(0)) utterance.onerror({ error: 'interrupted' });
    },
    speak(utterance) {
      if (speakThrows) throw new Error('engine died');
      engine.calls.push(utterance.text);
      engine.current = utterance;
      (started ? engine.heard : waiting).push({
        text: utterance.text,
        language: utterance.lang,
        rate: utterance.rate,
      });
      if (engine.queue.push(utterance) === 1) begin();
    },
  };
  setTimeout(() => {
    started = true;
    engine.heard.push(...waiting);
    if (startsAfter) engine.onvoiceschanged?.();
  }, startsAfter);
  Object.defineProperty(window, 'speechSynthesis', { value: engine });
}

/** Opens the app with a stand-in engine and, if `voice` is given, readout on. */
export async function open(app, voice, engine = {}, path = '/') {
  await app.page.addInitScript(`window.msToSay = ${msToSay}`);
  await app.page.addInitScript(installEngine, { voices: ['en-US', 'zh-TW'], ...engine });
  await app.open(
    path,
    voice && { voice: { onKeys: true, onResults: true, mode: 'fluent', language: 'en', rate: 1, ...voice } },
  );
}

/** Waits for a paced engine to finish an utterance, and gives its text. */
export const hear = async (page) =>
  (await page.waitForFunction(() => speechSynthesis.finished.shift(), null, { polling: 20 })).jsonValue();
