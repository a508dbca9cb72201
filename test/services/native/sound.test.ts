import Sound from 'react-native-sound';
import { createSoundService } from '../../../src/services/native/sound';

jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), { MAIN_BUNDLE: '/bundle', setCategory: jest.fn() }),
);

let playerCalls: string[];

function createPlayer(fileName: unknown): Sound {
  const recordCall = (call: string) => {
    playerCalls.push(`${call} ${fileName}`);
    return player as Sound;
  };
  const player: Pick<Sound, 'play' | 'stop' | 'setVolume'> = {
    play: () => recordCall('play'),
    stop: () => recordCall('stop'),
    setVolume: volume => recordCall(`setVolume ${volume}`),
  };
  return player as Sound;
}

beforeEach(() => {
  playerCalls = [];
  jest.mocked(Sound).mockReset().mockImplementation(createPlayer);
});

it('preloads the four tones from the main bundle', () => {
  createSoundService();

  expect(jest.mocked(Sound).mock.calls).toEqual([
    ['tone_pass.wav', '/bundle'],
    ['tone_pass_without_expiry.wav', '/bundle'],
    ['tone_underage.wav', '/bundle'],
    ['tone_expired.wav', '/bundle'],
  ]);
});

it.each([
  ['pass', 'tone_pass.wav'],
  ['passWithoutExpiry', 'tone_pass_without_expiry.wav'],
  ['underage', 'tone_underage.wav'],
  ['expired', 'tone_expired.wav'],
] as const)('plays %s from %s', (signal, fileName) => {
  createSoundService().playTone(signal, 70);

  expect(playerCalls).toContain(`play ${fileName}`);
});

it('stops every tone and sets the volume before it plays', () => {
  createSoundService().playTone('underage', 70);

  expect(playerCalls).toEqual([
    'stop tone_pass.wav',
    'stop tone_pass_without_expiry.wav',
    'stop tone_underage.wav',
    'stop tone_expired.wav',
    'setVolume 0.7 tone_underage.wav',
    'play tone_underage.wav',
  ]);
});

it('leaves the audio session category unchanged', () => {
  createSoundService().playTone('pass', 70);

  expect(Sound.setCategory).not.toHaveBeenCalled();
});

it('plays nothing for a tone whose loading threw', () => {
  jest.mocked(Sound).mockImplementationOnce(() => {
    throw new Error('prepare failed');
  });

  createSoundService().playTone('pass', 70);

  expect(playerCalls.filter(call => call.startsWith('play'))).toEqual([]);
});
