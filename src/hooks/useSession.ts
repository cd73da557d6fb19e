import type { SessionControls } from '../session/useSessionLifecycle';
import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSession] = createRequiredContext<SessionControls>('SessionContext');
