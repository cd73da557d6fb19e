import type { ReactElement } from 'react';

import { useToast } from '../../components/common';
import { Box, ChipGroup, Text, toOptions } from '../../components/ui';
import { ANSWER_LABELS, type QuestionField, QUESTIONS } from '../../domain/journal/requirements';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { saveRequirements } from '../../store/actions/journal';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import type { RequirementAnswer } from '../../types/api';

const ANSWER_OPTIONS = toOptions<RequirementAnswer>(ANSWER_LABELS, ['yes', 'no', 'not_sure']);

/** One question about the home state, with the effect of its answer. A tap saves the answer. */
export function RequirementQuestion({ field }: { field: QuestionField }): ReactElement {
  const dispatch = useAppDispatch();
  const { runAction } = useToast();
  const requirements = useAppSelector(selectHomeStateRequirements);
  const { text, effects } = QUESTIONS[field];
  const effect = effects[requirements[field]];
  return (
    <Box pt="m" pb="s" gap="xs">
      <Text variant="bodyStrong">{text}</Text>
      <ChipGroup
        label={text}
        options={ANSWER_OPTIONS}
        value={requirements[field]}
        onChange={answer =>
          runAction(() => dispatch(saveRequirements(requirements.stateCode, { [field]: answer })))
        }
      />
      {effect !== undefined && (
        <Text variant="caption" pb="xs">
          {effect}
        </Text>
      )}
    </Box>
  );
}
