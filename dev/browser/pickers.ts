import { CameraDeniedError, type Pickers } from '../../src/services/files';
import { toLocalFile } from '../memory/blobFileService';
import { isPermissionDenied } from './permissions';

const EXTENSIONS = { pdf: '.pdf', email: '.eml' };
const MAX_PHOTO_SIDE = 2400;

/** The file dialog stands in for the document picker, the photo library and the camera. */
export const browserPickers: Pickers = {
  async pickDocument(kinds) {
    const file = await showFileDialog(kinds.map(kind => EXTENSIONS[kind]).join(','));
    return file && toLocalFile(file, file.name);
  },
  async pickPhoto(source) {
    if (source === 'camera' && isPermissionDenied('camera')) {
      throw new CameraDeniedError('The camera permission is not granted');
    }
    const file = await showFileDialog('image/*');
    return file && toLocalFile(await encodeJpeg(file), file.name.replace(/\.\w+$/, '.jpg'));
  },
};

function showFileDialog(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function encodeJpeg(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
