import { useServices } from '../../hooks/useServices';
import { CameraDeniedError, type Pickers } from '../../services/files';
import { useConfirm } from './ConfirmProvider';
import { useToast } from './ToastProvider';

/** Returns the photo picker, which offers the library and the phone's settings when the camera is denied. */
export function usePhotoPicker(): Pickers['pickPhoto'] {
  const { pickers, links } = useServices();
  const confirm = useConfirm();
  const { runAction } = useToast();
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
        alternative: {
          label: 'Open phone settings',
          onPress: () => runAction(() => links.openAppSettings()),
        },
      });
      return shouldUseLibrary ? pickers.pickPhoto('library') : null;
    }
  };
}
