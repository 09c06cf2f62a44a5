import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { type MediaSource, useMediaSource } from './useMediaSource';

const INITIAL_ASPECT_RATIO = 2;

/** The cached file of an image with its aspect ratio. An image that cannot be decoded is `failed`. */
export function useImageSource(mediaId: string): MediaSource & { aspectRatio: number } {
  const source = useMediaSource(mediaId, 'cache');
  const { uri, reportError } = source;
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  useEffect(() => {
    if (uri !== null) {
      Image.getSize(uri, (width, height) => setAspectRatio(width / height), reportError);
    }
  }, [uri, reportError]);
  return { ...source, aspectRatio };
}
