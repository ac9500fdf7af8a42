import { render } from '@testing-library/react-native';
import { useVideoPlayer, VideoView, type VideoPlayer, type VideoViewProps } from 'expo-video';
import { AppState } from 'react-native';
import { VideoLoop } from '../videoLoop';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn(() => null) }));

function show() {
  const player: Partial<VideoPlayer> = { audioMixingMode: 'auto', play: jest.fn() };
  jest.mocked(useVideoPlayer).mockImplementation((_source, setUp) => {
    setUp(player);
    return player;
  });
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const become = (state) => listeners.forEach((listener) => listener(state));
  return { player, become, ...render(<VideoLoop uri="file:///cache/clip.mov" />) };
}

test('the video loops, cut as the card will be, and leaves the runner’s music playing', () => {
  const { player } = show();
  expect(player).toMatchObject({ loop: true, muted: true, audioMixingMode: 'mixWithOthers' });
  const shown: VideoViewProps = {
    player,
    contentFit: 'cover',
    nativeControls: false,
    surfaceType: 'textureView',
  };
  expect(jest.mocked(VideoView).mock.lastCall[0]).toMatchObject(shown);
});

test('it plays again when the app returns, but not once the player is released', () => {
  const { player, become, unmount } = show();
  become('background');
  expect(player.play).toHaveBeenCalledTimes(1);
  become('active');
  unmount();
  become('active');
  expect(player.play).toHaveBeenCalledTimes(2);
});
