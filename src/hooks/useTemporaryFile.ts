import { useCallback, useEffect, useRef } from 'react';

import type { LocalFile } from '../services/files';
import { removeTemporaryFile } from '../store/actions/attachments';
import { useAppDispatch } from './useStore';

/** Removes a picked file when the component unmounts, unless keepFile was called to pass it to another screen. */
export function useTemporaryFile(file: LocalFile | undefined): { keepFile(): void } {
  const dispatch = useAppDispatch();
  const isKeptRef = useRef(false);
  useEffect(
    () => () => {
      if (file && !isKeptRef.current) {
        void dispatch(removeTemporaryFile(file));
      }
    },
    [dispatch, file],
  );
  const keepFile = useCallback(() => {
    isKeptRef.current = true;
  }, []);
  return { keepFile };
}
