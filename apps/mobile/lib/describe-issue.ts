import type { FieldProblem } from '@sesafar/contract';
import { groupThousands } from '@sesafar/rules';
import type { z } from 'zod';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'errors');

function describeLimit(issue: z.core.$ZodIssueTooSmall | z.core.$ZodIssueTooBig): string {
  const under = issue.code === 'too_small';
  const limit = groupThousands(Number(under ? issue.minimum : issue.maximum));
  if (issue.origin === 'string') return t(under ? 'field.tooShort' : 'field.tooLong', { limit });
  if (issue.origin === 'array') return t(under ? 'field.tooFew' : 'field.tooMany', { limit });
  return t(under ? 'field.tooLow' : 'field.tooHigh', { limit });
}

/** What to write beside a field whose `value` a schema has refused. */
export function describeIssue(issue: z.core.$ZodIssue, value: unknown): string {
  const problem = issue.code === 'custom' ? (issue.params?.problem as FieldProblem | undefined) : undefined;
  if (problem) return t(`problem.${problem}`);
  if (issue.code === 'invalid_value') return t('field.choose');
  if (value === undefined || value === null || (typeof value === 'string' && !value.trim()))
    return t('problem.required');
  return issue.code === 'too_small' || issue.code === 'too_big' ? describeLimit(issue) : t('field.invalid');
}
