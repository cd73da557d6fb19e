import { z } from 'zod';

import { FIELD_LIMITS } from '../../types/fieldLimits';
import { createTextSchema } from '../fieldSchemas';
import { collapseWhitespace } from '../text';

/** The text of one step, which differs from otherLabels. */
export function createStepSchema(otherLabels: readonly string[]): z.ZodType<string, string> {
  return z
    .string()
    .transform(collapseWhitespace)
    .pipe(createTextSchema(FIELD_LIMITS.ChecklistTemplate.labelsItem, 'Describe the step'))
    .refine(
      label => otherLabels.every(other => other.toLowerCase() !== label.toLowerCase()),
      'This step is already on the checklist',
    );
}

export function insertStep(labels: readonly string[], index: number, label: string): string[] {
  return [...labels.slice(0, index), label, ...labels.slice(index)];
}
