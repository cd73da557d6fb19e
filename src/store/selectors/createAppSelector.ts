import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from '../store';

/** Keeps only the latest result. The default cache would keep one result for every minute and search text. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
