import { act, fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { StatusBar } from 'react-native';

import { readHistoryPage } from '@/features/balance/history';
import { stepRate } from '@/features/balance/rates';
import { absent, getDown, plank, squat, stand } from '@/features/pose/scripted/moves';
import { RETRY_AFTER_MS } from '@/features/session/banking';
import { STALLED_AFTER_MS } from '@/features/session/lib/cameraWatch';
import { GIVE_UP_AFTER_MS } from '@/features/session/lib/machine';

import {
  expectShown,
  expectText,
  killApp,
  launchApp,
  pass,
  seedOnboarded,
  setAppState,
  tap,
} from '../support/app';
import { fakeCamera } from '../support/fakeCamera';
import { fakeSpeech } from '../support/fakeSpeech';
import { fakeStorage } from '../support/fakeStorage';
import { fillDisk, freeDisk } from '../support/process';
import { BANNER, openSession, READY_MS, startSquats } from '../support/session';

const mockScreen = { awakeHolds: 0, textRenders: 0 };

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockScreen.awakeHolds++;
      return () => void mockScreen.awakeHolds--;
    }, []),
}));
jest.mock('@/shared/ui/Text', () => ({
  Text(props) {
    mockScreen.textRenders++;
    return jest.requireActual('@/shared/ui/Text').Text(props);
  },
}));

const doSquats = (reps) => fakeCamera.play([squat({ reps, ms: 1000 }), stand(300)]);
const savedBalance = () => fakeStorage.get('ledger')?.balanceTenths ?? 0;
const savedReps = async () => (await readHistoryPage()).entries.map(({ reps }) => reps);

describe('the Exercise Picker', () => {
  test('shows each rate', async () => {
    fakeStorage.put('rates', { squat: 10, pushup: 25, plank: 5 });
    seedOnboarded();
    await launchApp('/earn');
    ['1.0 min / rep', '2.5 min / rep', '0.5 min / 10 s'].forEach(expectText);
  });

  test("gives the plank's rule", async () => {
    seedOnboarded();
    await launchApp('/earn');
    expectText(/A break restarts the 10 s/);
  });

  test('explains the camera before asking for it, and then starts the session', async () => {
    fakeCamera.permission = 'undetermined';
    await openSession('Squats');
    expectText('No picture is ever stored or sent.');
    expect(fakeCamera.mounts).toBe(0);
    await tap('Allow camera');
    expect(fakeCamera.isOn).toBe(true);
  });

  test('after a refusal links to Settings, and carries on once access is given there', async () => {
    const opened = jest.spyOn(require('expo-linking'), 'openSettings').mockResolvedValue();
    Object.assign(fakeCamera, { permission: 'undetermined', answer: false });
    await openSession('Squats');
    await tap('Allow camera');
    await tap('Back');
    await setAppState('active');
    expect(screen).toHavePathname('/earn');
    expectText('Camera access is off');
    await tap('Open Settings');
    expect(opened).toHaveBeenCalledTimes(1);

    await tap('Squats');
    fakeCamera.permission = 'granted';
    await setAppState('active');
    expect(fakeCamera.isOn).toBe(true);
  });

  test.each([
    ['/session?exercise=burpee', '/earn'],
    ['/session', '/earn'],
    ['/summary', '/'],
  ])('a link to %s leads to %s', async (link, pathname) => {
    seedOnboarded();
    await launchApp(link);
    expect(screen).toHavePathname(pathname);
  });
});

describe('the Session screen', () => {
  test('guides placement, names what is out of view, and has Finish as its only control', async () => {
    await openSession('Squats');
    expectText('Starting the camera');
    await fakeCamera.play(squat({ reps: 2 }), { confidence: { knee: 0.3 } });
    expectText('Get into view');
    expectText(/Prop the phone upright/);
    expectShown('Hips: in view');
    expectShown('Knees: out of view');
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Finish',
    ]);
  });

  test('is the only screen that turns', async () => {
    const orientations = () =>
      screen.UNSAFE_getAllByType('RNSScreen').map(({ props }) => props.screenOrientation);
    await openSession('Plank');
    expect(orientations()).toEqual(['portrait', 'portrait', 'default']);
    await tap('Finish');
    expect(orientations()).toEqual(['portrait', 'portrait', 'portrait']);
  });

  test('says why a try did not count', async () => {
    await startSquats();
    await fakeCamera.play([squat({ depth: 0.18 }), stand(300)]);
    expectText('Go lower');
    expectShown('Reps: 0');
  });

  test('shows a hold starting, the time until it pays, and its break', async () => {
    const filming = { orientation: 'landscape', fps: 8 };
    await openSession('Plank');
    await fakeCamera.play(plank(9000), filming);
    expectText('Holding');
    expectText('Pays in 7 s');
    await fakeCamera.play(plank(1500, { hipAngle: 130 }), filming);
    expectText(/The 10 s start again/);
    expectText('Hold for 10 s');
    expectShown('Earned: 0.0 min');
  });

  test('renders nothing for the frames of a rep, and the new count with the frame that ends it', async () => {
    await startSquats();
    await doSquats(1);
    const renders = mockScreen.textRenders;
    await fakeCamera.play(squat({ depth: 0.9, riseTo: 0.9 }));
    expect(mockScreen.textRenders).toBe(renders);

    fakeStorage.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 2000));
    await fakeCamera.play(squat({ from: 0.9, depth: 0.9, ms: 1500 }));
    expectShown('Reps: 2');
    expect(fakeStorage.get('ledger').openSession.reps).toBe(1);
    freeDisk();
    await pass(2000);
  });

  test('the spoken count keeps up with 10 reps at 0.7 s', async () => {
    await startSquats();
    for (let rep = 1; rep <= 10; rep++) {
      await fakeCamera.play([squat({ ms: 700, depth: 0.6 }), stand(70)]);
      expectShown(`Reps: ${rep}`);
      expect(fakeSpeech.speaking).toBe(rep < 10 ? String(rep) : '10. 10 minutes earned');
    }
    await tap('Finish');
    expect(fakeSpeech.speaking).toBeNull();
  });

  test('is silent with spoken cues off', async () => {
    await startSquats({ spokenCues: false });
    await doSquats(1);
    expectShown('Reps: 1');
    expect(fakeSpeech.said).toEqual([]);
  });

  test('stays awake through a 90 s plank, and lets go in the background and on Finish', async () => {
    await openSession('Plank');
    const script = [stand(1500), getDown(plank(1)), plank(93_000)];
    await fakeCamera.play(script, { orientation: 'landscape', fps: 4.3 });
    expectShown('Earned: 9.0 min');
    expect(mockScreen.awakeHolds).toBe(1);
    await setAppState('background');
    expect(mockScreen.awakeHolds).toBe(0);
    await setAppState('active');
    expect(mockScreen.awakeHolds).toBe(1);
    await tap('Finish');
    expect(mockScreen.awakeHolds).toBe(0);
  });

  test('keeps the status bar light over its dark ground, and gives it back on Finish', async () => {
    const barStyle = () => StatusBar._propsStack.at(-1).barStyle.value;
    await startSquats();
    await setAppState('background');
    expect(barStyle()).toBe('light-content');
    await setAppState('active');
    await tap('Finish');
    expect(barStyle()).toBe('dark-content');
  });

  test('pauses in the background, then restarts the countdown with the reps kept', async () => {
    await startSquats();
    await doSquats(2);
    await setAppState('inactive');
    expectText('Counting');
    await setAppState('background');
    expect(fakeCamera.isOn).toBe(false);
    await pass(2 * GIVE_UP_AFTER_MS);

    await setAppState('active');
    fakeSpeech.wipe();
    await pass(2000);
    expectText('Starting the camera');
    await fakeCamera.play(stand(800));
    expectShown('Starting in 5');
    expectText('Your reps are safe');
    await doSquats(2);
    await fakeCamera.play(stand(3500));
    expectShown('Reps: 2');
    expect(fakeSpeech.said).toEqual(['5', '4', '3', '2', '1', 'Go']);
    await doSquats(1);
    expectShown('Reps: 3');
    expect(fakeCamera.mounts).toBe(1);
  });
});

describe('a camera in trouble', () => {
  test('that gives no frames after an interruption says so, and Finish still banks the reps', async () => {
    await startSquats();
    await doSquats(3);
    await setAppState('background');
    await setAppState('active');
    for (let ms = 0; ms <= STALLED_AFTER_MS; ms += 250) {
      await pass(250);
      expect(screen.queryByText(BANNER)).toBeNull();
    }
    expectText('The camera froze');
    expect(fakeCamera.mounts).toBe(2);
    await tap('Finish');
    expectShown('New balance: 3.0 min');
  });

  test.each([
    ['camera', "The camera won't start", 2],
    ['interrupted', 'The camera is busy', 2],
    ['model', "Body tracking didn't load", 2],
    ['permission', 'Camera access is off', 1],
  ])('"%s" has its own message, never "Step back", and recovers', async (fault, title, mounts) => {
    await startSquats();
    await doSquats(1);
    await fakeCamera.fail(fault);
    expectText(title);
    await pass(10_000);
    expectText(title);
    expect(fakeCamera.mounts).toBe(mounts);

    await fakeCamera.play(stand(1500));
    await doSquats(1);
    expectShown('Reps: 2');
    expect(fakeSpeech.said.join()).not.toMatch(/see you/);
  });
});

describe('the deposit', () => {
  test('uses the rate from the start, and is made once however often Finish is pressed', async () => {
    await startSquats();
    await act(() => stepRate('squat', 1));
    await doSquats(2);
    const finish = screen.getByRole('button', { name: 'Finish' });
    act(() => {
      fireEvent.press(finish);
      fireEvent.press(finish);
    });
    await pass();
    expectShown('New balance: 2.0 min');
    expect(await savedReps()).toEqual([2]);
  });

  test('of no reps leaves no trace, and Summary does not show an earlier session', async () => {
    await startSquats();
    await doSquats(1);
    await tap('Finish');
    await tap('Done');
    await tap('Earn minutes');
    await tap('Pushups');
    await tap('Finish');
    expectText('No reps were counted');
    expectShown('Deposited: 0.0 min');
    expect(await savedReps()).toEqual([1]);
  });

  test('is made by going back', async () => {
    await startSquats();
    await doSquats(2);
    act(() => router.back());
    await pass();
    expect(screen).toHavePathname('/summary');
    expectShown('New balance: 2.0 min');
  });

  test('is made when a link opens another screen over the session', async () => {
    await startSquats();
    await doSquats(2);
    act(() => router.push('/earn'));
    await pass();
    expect(screen).toHavePathname('/earn');
    expectText('Deposited 2.0 min.');
    expect(savedBalance()).toBe(20);
    expect(fakeCamera.isOn).toBe(false);
  });

  test('is made by itself after 3 minutes unseen', async () => {
    await startSquats();
    await doSquats(2);
    await fakeCamera.play(absent(GIVE_UP_AFTER_MS + 2000), { fps: 0.5 });
    expectText('The camera saw nobody for 3 minutes.');
    expectShown('New balance: 2.0 min');
  });

  test('that fails is shown, and a retry pays even the reps that were never saved', async () => {
    await startSquats();
    await doSquats(1);
    fillDisk();
    await doSquats(2);
    expectText('Not saved yet');
    await tap('Finish');
    expectText('Not in your balance yet');
    await tap('Try again');
    expect(savedBalance()).toBe(0);

    freeDisk();
    await tap('Try again');
    expectShown('New balance: 3.0 min');
    expect(screen.queryByText('Not in your balance yet')).toBeNull();
  });

  test('that fails is tried again by itself, and never collides with the next session', async () => {
    await startSquats();
    await doSquats(1);
    fillDisk();
    await doSquats(1);
    await tap('Finish');
    await tap('Done');
    await tap('Earn minutes');
    await tap('Squats');
    await fakeCamera.play(stand(READY_MS));
    await doSquats(3);
    await tap('Finish');
    await tap('Done');

    freeDisk();
    await pass(RETRY_AFTER_MS);
    expectShown('Balance: 5.0 min');
    await pass(RETRY_AFTER_MS);
    expect(await savedReps()).toEqual([3, 2]);
  });

  test('survives a kill in the middle of a session', async () => {
    await startSquats();
    await doSquats(3);
    await killApp();
    expect(savedBalance()).toBe(0);
    await launchApp();
    expectShown('Balance: 3.0 min');
  });

  test('is made once after a kill at every write of Finish and two relaunches', async () => {
    let killed = true;
    let allowed = 0;
    for (; killed; allowed++) {
      fakeStorage.wipe();
      await startSquats();
      await doSquats(2);
      let writes = 0;
      fakeStorage.beforeWrite = () => {
        if (++writes > allowed) throw new Error('killed');
      };
      await tap('Finish');
      killed = writes > allowed;
      await killApp();
      freeDisk();

      for (let relaunch = 0; relaunch < 2; relaunch++) {
        await launchApp();
        expectShown('Balance: 2.0 min');
        expect(await savedReps()).toEqual([2]);
        await killApp();
      }
    }
    // The deposit, the history page, and the ledger's note that the entry is filed.
    expect(allowed).toBeGreaterThan(3);
  });
});
