import type { VideoPlayerProps } from './VideoPlayer';

/** A browser that lacks the picture's codec plays the sound alone, with no error. Only the element shows that. */
export function VideoPlayer({ uri, label, onUnplayable }: VideoPlayerProps) {
  return (
    <video
      src={uri}
      aria-label={label}
      controls
      autoPlay
      playsInline
      onError={onUnplayable}
      onLoadedData={({ currentTarget }) => currentTarget.videoWidth === 0 && onUnplayable()}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
