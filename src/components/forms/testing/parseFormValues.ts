import * as v from 'valibot';
import { listFieldIssues, type FieldIssue } from '../checkFields';

type ParsedForm<Output> = { data: Output | undefined; issues: FieldIssue[] };

/** Returns what the form would submit, or the issues that it would show. */
export function parseFormValues<Output>(
  schema: v.GenericSchema<unknown, Output>,
  values: unknown,
): ParsedForm<Output> {
  const issues = listFieldIssues(schema, values);
  return { data: issues.length === 0 ? v.parse(schema, values) : undefined, issues };
}
