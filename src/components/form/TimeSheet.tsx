import { type ComponentProps, type ReactElement, useState } from 'react';
import { TimePicker } from 'react-native-paper-dates';

import { formatTime } from '../../domain/dates';
import { Button, IconButton, Row, Sheet } from '../ui';

type PickerState = Pick<ComponentProps<typeof TimePicker>, 'hours' | 'minutes' | 'focused'>;

interface TimeSheetProps {
  title: string;
  initialTime: Date;
  /** Receives initialTime's day at the chosen time. */
  onPick(time: number): void;
  onClose(): void;
}

export function TimeSheet(props: TimeSheetProps): ReactElement {
  return (
    <Sheet title={props.title} background="surface" onClose={props.onClose}>
      <TimeForm {...props} />
    </Sheet>
  );
}

function TimeForm({ initialTime, onPick }: TimeSheetProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const [picker, setPicker] = useState<PickerState>({
    hours: initialTime.getHours(),
    minutes: initialTime.getMinutes(),
    focused: 'hours',
  });
  const time = new Date(initialTime).setHours(picker.hours, picker.minutes);
  return (
    <>
      <TimePicker
        {...picker}
        locale="en"
        use24HourClock={false}
        inputType={isTyping ? 'keyboard' : 'picker'}
        onFocusInput={focused => setPicker(state => ({ ...state, focused }))}
        onChange={({ hours, minutes, focused }) =>
          setPicker(state => ({ hours, minutes, focused: focused ?? state.focused }))
        }
      />
      <Row gap="s">
        <IconButton
          icon={isTyping ? 'schedule' : 'keyboard'}
          label={isTyping ? 'Use the clock' : 'Type the time'}
          onPress={() => setIsTyping(!isTyping)}
        />
        <Button label={`Set time · ${formatTime(time)}`} isFlexible onPress={() => onPick(time)} />
      </Row>
    </>
  );
}
