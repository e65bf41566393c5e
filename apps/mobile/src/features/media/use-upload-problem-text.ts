import { type AnyProblem, useProblemText } from '../../data/problem-text';
import { useStrings } from '../../i18n/strings';
import { mediaStrings } from './strings';

/** Words why an upload failed. */
export function useUploadProblemText(): (problem: AnyProblem) => string {
  const phrases: Partial<Record<PropertyKey, string>> = useStrings(mediaStrings).problems;
  const commonText = useProblemText();
  return (problem) => phrases[problem.code] ?? commonText(problem) ?? problem.message;
}
