import * as v from 'valibot';
import { InvalidFields, type Message } from '../refusal';
import { declarationOf, type AnyFields, type RecordType } from '.';

function explain(issue: v.BaseIssue<unknown>): Message {
  const values = { limit: Number(issue.requirement) };
  if (issue.input === null || issue.input === undefined || issue.input === '') {
    return { key: 'invalid.required' };
  }
  switch (issue.type) {
    case 'max_length':
      return Array.isArray(issue.input)
        ? { key: 'invalid.tooMany', values }
        : { key: 'invalid.tooLong', values: { ...values, length: Number(issue.received) } };
    case 'min_value':
      return { key: 'invalid.tooSmall', values };
    case 'max_value':
      return { key: 'invalid.tooLarge', values };
    case 'number':
    case 'integer':
      return { key: 'invalid.wholeNumber' };
    default:
      return { key: 'invalid.value' };
  }
}

/**
 * Checks fields against their declaration and fills in defaults, or throws `InvalidFields`.
 * Undeclared fields pass through, since a newer app may have written them.
 */
export function validate(type: RecordType, fields: object): AnyFields {
  const result = v.safeParse(declarationOf(type).schema, fields, { abortPipeEarly: true });
  if (result.success) return { ...fields, ...result.output };
  throw new InvalidFields(
    Object.fromEntries(result.issues.map((issue) => [issue.path?.[0]?.key, explain(issue)])),
  );
}
