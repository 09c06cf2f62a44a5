import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { MAX_FILE_BYTES } from '../../../server/src/domain/limits';
import { useShowToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { CameraPermissionError, type FileSource, type PickedFile } from '../../services/FilePicker';
import type { ReservedMedia } from '../../store/media/mediaActions';
import { selectAvailableBytes } from '../../store/media/mediaSelectors';

/**
 * Returns a function that opens a picker and queues the chosen files for upload. It tells the user
 * about each refusal itself, and resolves to the accepted files, which the caller must reference.
 */
export function useAddFiles(): (source: FileSource) => Promise<ReservedMedia[]> {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { store, uploadQueue } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const showToast = useShowToast();

  const pickFiles = async (source: FileSource): Promise<PickedFile[]> => {
    try {
      return await filePicker.pickFiles(source);
    } catch (error) {
      const settingsAction = {
        label: t('media.openSettings'),
        onPress: () => Linking.openSettings(),
      };
      showToast(
        error instanceof CameraPermissionError
          ? { message: t('media.cameraDenied'), actions: [settingsAction] }
          : { message: t('media.pickFailed') },
      );
      return [];
    }
  };

  return async source => {
    const addedMedia: ReservedMedia[] = [];
    const oversizedNames: string[] = [];
    let isQuotaExceeded = false;
    for (const file of await pickFiles(source)) {
      if (file.bytes > MAX_FILE_BYTES) {
        oversizedNames.push(file.name);
      } else if (file.bytes > selectAvailableBytes(store.getState())) {
        isQuotaExceeded = true;
      } else {
        await uploadQueue.addFile(file).then(
          media => addedMedia.push(media),
          () => showToast({ message: t('media.saveFailed', { name: file.name }) }),
        );
      }
    }
    if (oversizedNames.length > 0) {
      showToast({ message: t('media.tooLarge', { names: oversizedNames.join(', ') }) });
    }
    if (isQuotaExceeded) {
      navigation.navigate('Plans', { reachedLimit: 'storageMb' });
    }
    return addedMedia;
  };
}
