import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { ZoomableImage } from '../../components/ZoomableImage';
import type { ScreenProps } from '../../navigation/routes';
import { MediaPlaceholder } from './MediaPlaceholder';
import { useImageSource } from './useImageSource';

export function ImageScreen({ route }: ScreenProps<'Image'>): ReactNode {
  const { t } = useTranslation();
  const { status, uri, aspectRatio, retry } = useImageSource(route.params.mediaId);
  return (
    <Screen leading="close">
      {uri === null ? (
        <ScreenScrollView>
          <MediaPlaceholder status={status} retry={retry} />
        </ScreenScrollView>
      ) : (
        <ZoomableImage uri={uri} aspectRatio={aspectRatio} label={t('media.image')} />
      )}
    </Screen>
  );
}
