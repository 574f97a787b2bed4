// Stands in for iOS and the native halves of react-native-device-activity and modules/clock. The
// library's real JavaScript runs on top. Selections are lists such as ['app:a', 'category:b'].
import { callbacksBetween, checkSchedule, intervalAt, isSilent } from './fakeSchedule';
import { create } from './forgetfulZustand';

const CALLBACK_DELAY_MS = 3000;
const MAX_MONITORS = 20;
const MAX_OF_A_KIND = 50;
const BLOCKLIST = 'currentBlockedSelection';

const ofKind = (items, kind) => items.filter((item) => item.startsWith(`${kind}:`));
const without = (items, others) => items.filter((item) => !others.includes(item));
const localZone = (ms) => -new Date(ms).getTimezoneOffset() * 60_000;

export const encodeSelection = (items) => Buffer.from(JSON.stringify(items)).toString('base64');

export function decodeSelection(token) {
  if (Buffer.from(token, 'base64').toString('base64') !== token) {
    throw new Error('crash: the token is not base64');
  }
  return JSON.parse(Buffer.from(token, 'base64').toString());
}

export const countSelection = (items) => ({
  applicationCount: ofKind(items, 'app').length,
  categoryCount: ofKind(items, 'category').length,
  webDomainCount: ofKind(items, 'site').length,
});

function toPropertyList(value) {
  return JSON.parse(JSON.stringify(value), (_key, part) => {
    if (part === null) throw new Error('crash: UserDefaults cannot hold null');
    return part;
  });
}

function createPhone() {
  let defaults, blocked, queued, lastRunAt, bootedAt;
  // The status that the app first read, which iOS goes on reporting until the app restarts.
  const appProcess = create(() => ({ status: null }));

  const selectionById = (id) => defaults.get('familyActivitySelectionIds')?.[id];
  function resolve({ currentBlocklist, activitySelectionId, activitySelectionToken }) {
    const token = currentBlocklist
      ? defaults.get(BLOCKLIST)
      : (selectionById(activitySelectionId) ?? activitySelectionToken);
    return token === undefined ? [] : decodeSelection(token);
  }
  const blocklist = () => resolve({ currentBlocklist: true });
  function setBlocklist(items) {
    defaults.set(BLOCKLIST, encodeSelection([...new Set(items)]));
    if (phone.authorization !== 2 || phone.ignoresShieldChanges) return;
    blocked = blocklist();
    phone.shieldHistory.push(blocked);
  }

  function enqueue(activity, callback, at) {
    for (const delay of phone.deliver({ activity, callback })) {
      queued.push({ activity, callback, at: at + delay });
    }
  }

  function runExtension({ activity, callback, at }) {
    for (const action of defaults.get(`actions_for_${activity}_${callback}`) ?? []) {
      if (action.type !== 'blockSelection') throw new Error('The extension may only block');
      const token = selectionById(action.familyActivitySelectionId);
      if (token && !(at < action.neverTriggerBefore)) {
        setBlocklist([...blocklist(), ...decodeSelection(token)]);
      }
    }
    defaults.set(`events_${activity}_${callback}`, at);
  }

  /** Runs everything that iOS would have run by now. No app code is involved. */
  function catchUp() {
    const now = Date.now();
    for (const [activity, schedule] of phone.monitors) {
      if (isSilent(schedule)) continue;
      for (const { name, at } of callbacksBetween(schedule, lastRunAt, now, phone.zone)) {
        enqueue(activity, name, at);
      }
    }
    lastRunAt = now;
    const due = queued.filter(({ at }) => at <= now).sort((a, b) => a.at - b.at);
    queued = without(queued, due);
    due.forEach(runExtension);
  }

  const isUnderWay = (schedule) =>
    intervalAt(schedule, Date.now(), phone.zone)?.start <= Date.now();

  const deviceActivity = {
    authorizationStatus() {
      if (Date.now() < phone.statusKnownAt) return 0;
      appProcess.setState(({ status }) => ({ status: status ?? phone.authorization }));
      return appProcess.getState().status;
    },
    requestAuthorization() {
      if (phone.authorization !== 2) phone.authorization = phone.answer;
      // At worst, not even a refusal corrects a stale "approved".
      if (appProcess.getState().status !== 2) appProcess.setState({ status: null });
      return phone.authorization === 2 ? Promise.resolve() : Promise.reject(new Error('canceled'));
    },
    userDefaultsGet: (key) => defaults.get(key) ?? null,
    userDefaultsSet: ({ key, value }) => void defaults.set(key, toPropertyList(value)),
    userDefaultsRemove: (key) => void defaults.delete(key),
    userDefaultsClear: () => defaults.clear(),
    userDefaultsClearWithPrefix(prefix) {
      for (const key of [...defaults.keys()]) if (key.startsWith(prefix)) defaults.delete(key);
    },
    difference(first, second) {
      const items = without(resolve(first), resolve(second));
      const { webDomainCount: webdomainCount, ...counts } = countSelection(items);
      return { familyActivitySelection: encodeSelection(items), webdomainCount, ...counts };
    },
    blockSelection: (input) => setBlocklist([...blocklist(), ...resolve(input)]),
    unblockSelection: (input) => setBlocklist(without(blocklist(), resolve(input))),
    resetBlocks: () => setBlocklist([]),
    clearAllManagedSettingsStoreSettings: () => void (blocked = []),
    isShieldActive: () => blocked.length > 0,
    activities: () => [...phone.monitors.keys()],
    startMonitoring(activity, schedule, events) {
      if (events.length > 0) throw new Error('Usage thresholds misfire');
      if (phone.authorization !== 2 || phone.refuses(activity)) throw new Error('unauthorized');
      if (phone.monitors.size >= MAX_MONITORS) throw new Error('excessiveActivities');
      if (!isSilent(schedule)) checkSchedule(schedule, Date.now(), phone.zone);
      phone.monitors.set(activity, schedule);
      if (isUnderWay(schedule)) enqueue(activity, 'intervalDidStart', Date.now());
    },
    stopMonitoring(names) {
      for (const activity of names?.length ? names : [...phone.monitors.keys()]) {
        if (phone.monitors.delete(activity)) enqueue(activity, 'intervalDidEnd', Date.now());
      }
    },
  };

  const clock = {
    uptimeMs: () => Date.now() - bootedAt,
    requireAutomaticTime: (isRequired) => void (phone.clockIsAutomatic = isRequired),
  };

  const asNativeModule = (functions) =>
    Object.fromEntries(
      Object.entries(functions).map(([name, call]) => [
        name,
        (...args) => {
          catchUp();
          phone.beforeCall(name, args);
          return call(...args);
        },
      ])
    );

  const phone = {
    deviceActivity: asNativeModule(deviceActivity),
    // The hour format is read while rendering, where a test never kills the app.
    clock: { ...asNativeModule(clock), uses24HourClock: () => phone.uses24HourClock },

    wipe() {
      defaults = new Map();
      blocked = [];
      queued = [];
      appProcess.setState({ status: null });
      lastRunAt = Date.now();
      bootedAt = Date.now() - 3_600_000;
      Object.assign(phone, {
        defaults,
        monitors: new Map(),
        /** Every list that the shield has been given, oldest first. */
        shieldHistory: [],
        /** 0 not asked, 1 denied, 2 approved; and what the user says to the prompt. */
        authorization: 2,
        answer: 2,
        /** Until this time the status reads 0, as it does just after a launch. */
        statusKnownAt: 0,
        clockIsAutomatic: false,
        uses24HourClock: false,
        ignoresShieldChanges: false,
        zone: localZone,
        /** The props of the system picker, while it is open. */
        picker: null,
        refuses: (_activity) => false,
        /** The delays with which a callback arrives: none drops it, several repeat it. */
        deliver: (_callback) => [CALLBACK_DELAY_MS],
        /** Called before each native call. Throw from it to kill the app there. */
        beforeCall: (_name, _args) => {},
      });
    },

    /** Whether the user meets the shield on opening this now. */
    isShielded(item) {
      catchUp();
      return blocked.includes(item) && ofKind(blocked, item.split(':')[0]).length <= MAX_OF_A_KIND;
    },

    /** What the shield says over an app of this name, as its extension would fill it in. */
    shieldOver(name) {
      const { title, subtitle, primaryButtonLabel, openAppButtonLabel } =
        defaults.get('shieldConfiguration');
      return {
        title: title.replace('{applicationOrDomainDisplayName}', name),
        subtitle,
        primaryButtonLabel,
        openAppButtonLabel,
        behavior: defaults.get('shieldActions').primary.behavior,
      };
    },

    /** Time passes with no JavaScript running: the app is suspended, or the phone is asleep. */
    sleep(ms) {
      jest.setSystemTime(Date.now() + ms);
      catchUp();
    },

    /** Sets the wall clock. Uptime is unaffected. */
    moveClock(ms) {
      catchUp();
      jest.setSystemTime(Date.now() + ms);
      bootedAt += ms;
      for (const callback of queued) callback.at += ms;
      catchUp();
    },

    reboot(offForMs = 0) {
      phone.sleep(offForMs);
      bootedAt = Date.now();
    },

    /** Done in Settings, so a running app is not told. */
    revokeAccess(status = 1) {
      phone.authorization = status;
      phone.monitors.clear();
      phone.clockIsAutomatic = false;
      blocked = [];
    },
  };
  phone.wipe();
  return phone;
}

export const fakeScreenTime = (globalThis.fakeScreenTime ??= createPhone());
