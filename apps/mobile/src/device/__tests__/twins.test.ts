import type { Device } from '../../application/device.ts';
import { fakeSystem, type FakeSystem } from './fakeSystems.ts';

const STANDARD = { longEdge: 1600, quality: 0.7 };

let system: FakeSystem;
let device: Device;

function runningOn(kind: 'phone' | 'browser') {
  beforeEach(() => {
    system = fakeSystem(kind);
    device = system.launch();
  });
  afterEach(() => system.remove());
}

const pictureIn = (bytes: Uint8Array | null) => JSON.parse(Buffer.from(bytes!).toString());

describe.each(['phone', 'browser'] as const)('a %s', (kind) => {
  runningOn(kind);

  test('keeps a commit through a restart, with every commit flushed', async () => {
    const db = await device.openDatabase('a.db');
    await db.script('CREATE TABLE notes (n INTEGER, text TEXT)');
    await db.run('INSERT INTO notes VALUES (?, ?)', [1, "it's §145"]);
    await db.close();

    const again = await system.launch().openDatabase('a.db');
    expect(await again.all('SELECT * FROM notes WHERE n = ?', [1])).toEqual([
      { n: 1, text: "it's §145" },
    ]);
    expect(await again.all('SELECT * FROM pragma_synchronous, pragma_foreign_keys')).toEqual([
      { synchronous: 2, foreign_keys: 1 },
    ]);
    await again.close();
  });

  test('keeps a secret through a restart, until it is removed', async () => {
    await device.secrets.set('account', 'token');
    const { secrets } = system.launch();
    expect(await secrets.get('account')).toBe('token');
    await secrets.remove('account');
    expect(await secrets.get('account')).toBeNull();
  });

  test('tells a listener of each real change of connection, until it stops listening', () => {
    system.setOnline(true);
    const heard: boolean[] = [];
    const stop = device.network.onChange(({ online }) => heard.push(online));
    for (const online of [true, false, false, true]) system.setOnline(online);
    stop();
    system.setOnline(false);
    expect(heard).toEqual([false, true]);
    expect(device.network.current()).toEqual({ online: false, unmetered: false });
  });

  test('reports a return to the foreground, and nothing else', () => {
    const listener = jest.fn();
    const stop = device.onForeground(listener);
    for (const state of ['inactive', 'background', 'active']) system.emit('appstate', state);
    stop();
    system.emit('appstate', 'active');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [800, 600, 800, 600],
  ])('keeps a shot of %i x %i as %i x %i, and frees the original', async (w, h, width, height) => {
    const uri = system.temporary({ width: w, height: h, gps: '53N 6W' });
    const kept = await device.photos.keep({ uri }, 'a.jpg', STANDARD);

    const bytes = await system.launch().photos.read('a.jpg');
    expect(kept).toEqual({ width, height, bytes: bytes?.length });
    expect(pictureIn(bytes)).toEqual({ width, height, quality: 0.7 });
    await expect(system.textAt(uri)).rejects.toThrow();
    expect(system.cached()).toEqual([]);
  });

  test('stores nothing of a shot that is no picture', async () => {
    const shot = { uri: system.temporary('not a picture') };
    await expect(device.photos.keep(shot, 'a.jpg', STANDARD)).rejects.toThrow();
    expect(await device.photos.read('a.jpg')).toBeNull();
  });

  test('shows the newest bytes of a photo, and treats a removed one as missing', async () => {
    const { photos } = device;
    for (const content of ['first', 'second']) {
      await photos.write('a.jpg', new TextEncoder().encode(content));
      expect(await system.textAt((await photos.displayUri('a.jpg'))!)).toBe(content);
    }
    await photos.remove('a.jpg');
    await photos.remove('a.jpg');
    expect(await photos.read('a.jpg')).toBeNull();
    expect(await photos.displayUri('a.jpg')).toBeNull();
    expect(await photos.inline('a.jpg', STANDARD)).toBeNull();
  });

  test('inlines a smaller copy and leaves the photo as it was', async () => {
    const { photos } = device;
    await photos.keep({ uri: system.temporary({ width: 1600, height: 1200 }) }, 'a.jpg', STANDARD);
    const copy = JSON.stringify({ width: 400, height: 300, quality: 0.5 });
    expect(await photos.inline('a.jpg', { longEdge: 400, quality: 0.5 })).toBe(
      `data:image/jpeg;base64,${btoa(copy)}`,
    );
    expect(pictureIn(await photos.read('a.jpg')).width).toBe(1600);
    expect(system.cached()).toEqual([]);
  });

  test('takes no more from the library than there is room for, with the time each was taken', async () => {
    expect(await device.photos.pickFromLibrary(3)).toEqual([]);
    const DateTimeOriginal = '2027:01:06 09:30:00';
    system.library = [
      { uri: 'zoned', exif: { DateTimeOriginal, OffsetTimeOriginal: '+13:00' } },
      { uri: 'local', exif: { DateTimeOriginal } },
      { uri: 'unset', exif: { DateTimeOriginal: '0000:00:00 00:00:00' } },
      { uri: 'bare' },
      { uri: 'one too many' },
    ];
    expect(await device.photos.pickFromLibrary(4)).toEqual([
      { uri: 'zoned', takenAt: '2027-01-05T20:30:00.000Z' },
      { uri: 'local', takenAt: new Date(2027, 0, 6, 9, 30).toISOString() },
      { uri: 'unset' },
      { uri: 'bare' },
    ]);
    expect(await device.photos.pickFromLibrary(0)).toEqual([]);
  });

  test('offers a file whole each time, under a name that any file system takes', async () => {
    async function* parts() {
      yield* ['{"a":', '"é"}'];
    }
    const long = `${'й'.repeat(200)}.json`;
    for (const name of ['../II-2/10: hull?.json', long, long]) {
      await device.sharing.file(name, 'application/json', parts());
    }
    await device.sharing.pdf('Hangar 2', '<h1>Report</h1>');
    const shortened = { name: `${'й'.repeat(60)}.json`, content: '{"a":"é"}' };
    const offered = system.offered.map(async ({ name, content }) => ({
      name,
      content: await content,
    }));
    expect(await Promise.all(offered)).toEqual([
      { name: '-II-2-10- hull-.json', content: '{"a":"é"}' },
      shortened,
      shortened,
      { name: 'Hangar 2.pdf', content: '<h1>Report</h1>' },
    ]);
  });

  test('says whether text was shared', async () => {
    expect(await device.sharing.text('A1')).toBe('shared');
    system.dismissesShare = true;
    expect(await device.sharing.text('A1')).toBe('cancelled');
  });

  test('knows its free space, and bears a tick that it cannot give', async () => {
    device.confirmTap();
    expect(await device.freeBytes()).toBe(5e9);
  });
});

describe('only a phone', () => {
  runningOn('phone');

  test('keeps secrets out of backups, and asks no third party whether it is online', async () => {
    await device.secrets.set('account', 'token');
    expect(system.keychainOptions).toEqual([{ keychainAccessible: 'this device only' }]);
    expect(system.probesInternet).toBe(false);
  });

  test.each([
    ['wifi', false, true],
    ['wifi', true, false],
    ['ethernet', false, true],
    ['cellular', false, false],
  ])('on %s (expensive: %s) is unmetered: %s', (type, isConnectionExpensive, unmetered) => {
    const state = { isConnected: true, isInternetReachable: false };
    system.emit('netinfo', { ...state, type, details: { isConnectionExpensive } });
    expect(device.network.current()).toEqual({ online: true, unmetered });
  });

  test('tells what its biometrics can do', async () => {
    const { status, unlock } = device.biometrics;
    expect([await status(), await unlock()]).toEqual(['ready', true]);
    system.sensor = { present: true, enrolled: false, recognises: false };
    expect([await status(), await unlock()]).toEqual(['not_enrolled', false]);
    system.sensor.present = false;
    expect(await status()).toBe('unsupported');
  });
});

describe('only a browser', () => {
  runningOn('browser');

  test('offers its own server, and no offline entry', async () => {
    expect(device.defaultServerUrl).toBe('https://audits.example.com');
    expect(await device.biometrics.status()).toBe('unsupported');
    expect(await device.biometrics.unlock()).toBe(false);
  });

  test('turns a second tab away until the first is closed', async () => {
    system.otherTabOpen = true;
    await expect(device.openDatabase('a.db')).rejects.toThrow('open in another tab');
    system.otherTabOpen = false;
    await (await device.openDatabase('a.db')).close();
  });

  test('refuses a sixth account, whose file would stop the other five from saving', async () => {
    for (const name of 'abcde') await (await device.openDatabase(name)).close();
    await expect(device.openDatabase('f')).rejects.toThrow('5 accounts');
    await (await system.launch().openDatabase('a')).close();
  });
});
