import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';

export function VideoLoop({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
  });

  useEffect(() => {
    player.play();
    // The player pauses whenever the app leaves the screen, as it does for Android's share sheet.
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') player.play();
    });
    return () => watch.remove();
  }, [player]);

  return (
    <VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface is not clipped, so a covering video would spill out of the card.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
