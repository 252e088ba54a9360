import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

export interface VideoPlayerProps {
  uri: string;
  label: string;
  onUnplayable: () => void;
}

/** Fills its room and starts at once, with the system's own controls. */
export function VideoPlayer({ uri, label, onUnplayable }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, (ready) => ready.play());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onUnplayable());
  return <VideoView player={player} aria-label={label} style={StyleSheet.absoluteFill} />;
}
