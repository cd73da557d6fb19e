import type { ReactElement } from 'react';

import type { Tone } from '../../theme/colors';
import { ListCard } from './Card';
import { type IconName, IconTile } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  /** A false entry is left out, so that a condition can stand in the list. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

/** A sheet of actions. It closes before it runs the chosen one. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions
          .filter(action => action !== false)
          .map(({ label, detail, icon, tone = 'neutral', onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={detail}
              leading={<IconTile name={icon} tone={tone} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
