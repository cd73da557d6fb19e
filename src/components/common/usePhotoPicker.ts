import { useServices } from '../../hooks/useServices';
import { CameraDeniedError, type Pickers } from '../../services/files';
import { useConfirm } from './ConfirmProvider';

/** Returns the photo picker, which offers the library when the camera is denied. */
export function usePhotoPicker(): Pickers['pickPhoto'] {
  const { pickers } = useServices();
  const confirm = useConfirm();
  return async source => {
    try {
      return await pickers.pickPhoto(source);
    } catch (error) {
      if (!(error instanceof CameraDeniedError)) {
        throw error;
      }
      const shouldUseLibrary = await confirm({
        title: 'The camera is turned off',
        message:
          'You can allow it for Inkroute in your phone’s settings, or choose a photo you already have.',
        confirmLabel: 'Choose from library',
      });
      return shouldUseLibrary ? pickers.pickPhoto('library') : null;
    }
  };
}
