import type { IconName } from '../../components/ui';
import type { Tone } from '../../theme/colors';

/** One row of the AttentionList. */
export interface Prompt {
  key: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  actionLabel?: string;
  onPress(): void;
}
