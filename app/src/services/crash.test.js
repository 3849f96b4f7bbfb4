import { inspect } from 'node:util';

const SECRETS = ['ann@example.org', 'Bearer eyJhbGci', '52.5163', 'Meet me', 'at my flat'];
const TEXT = `${SECRETS.slice(0, -1).join(' ')}\n  ${SECRETS.at(-1)}`;

/** Starts reporting to a stand-in that, like the SDK, takes over uncaught errors as it loads. */
function start({ hasCrashlytics }) {
  const sent = [];
  let handler = () => {};
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasCrashlytics } } }));
  jest.doMock('@react-native-firebase/crashlytics', () => {
    if (!hasCrashlytics) throw new Error('The native module is not linked.');
    return {
      getCrashlytics() {
        handler = (error) => sent.push(error);
        return { isCrashlyticsCollectionEnabled: true };
      },
      recordError: (_, error) => sent.push(error),
    };
  });
  const { startCrashReports, reportError } = require('./crash');
  startCrashReports();
  return { sent, caught: reportError, uncaught: (error) => handler(error, true) };
}

function failingCall() {
  const cause = new Error(TEXT);
  return Object.assign(new TypeError(TEXT, { cause }), { config: { headers: TEXT } });
}

test.each(['caught', 'uncaught'])(
  'the report of an error, %s, holds its type and stack but nothing of the player',
  (way) => {
    const reports = start({ hasCrashlytics: true });
    for (const thrown of [failingCall(), TEXT, { text: TEXT }]) reports[way](thrown);
    expect(reports.sent).toHaveLength(3);
    expect(reports.sent[0].stack).toMatch(/^TypeError\n\s+at failingCall/);
    const everything = inspect(reports.sent, { showHidden: true, depth: null });
    for (const secret of SECRETS) expect(everything).not.toContain(secret);
  },
);

test('without the Firebase files, the SDK is never loaded', () => {
  const { sent, caught } = start({ hasCrashlytics: false });
  caught(failingCall());
  expect(sent).toEqual([]);
});
