import type { TranslationWarning } from '@translator-scanner/contracts';
import { ApiError } from '../api-error.ts';
import { maskSpans, type TextSpan } from './mask-spans.ts';
import { normalizeUpperCase } from './normalize-upper-case.ts';
import { findMissingNumbers } from './numbers/find-missing-numbers.ts';
import { countSentences, findOutputDefect, hasScriptMismatch, type OutputDefect } from './output-validation.ts';
import { convertToLanguageScript } from './script-conversion.ts';
import type { SegmentRequest, TranslationEngine } from './translation-engine.ts';
import { hasTranslatableText, preservesVerbatimSpans, VERBATIM_SPAN_PATTERN } from './verbatim-spans.ts';

export type PipelineRequest = Omit<SegmentRequest, 'isRetry'>;

export interface ValidatedTranslation {
  text: string;
  warnings: TranslationWarning[];
}

interface Candidate extends ValidatedTranslation {
  missingNumbers: TextSpan[];
  hasAllVerbatimSpans: boolean;
  /** 0 when every check passed. Of two candidates, the one with the lower penalty is returned. */
  penalty: number;
}

const PENALTIES = { verbatimSpan: 1000, script: 100, number: 2, extraSentence: 1 };

async function generateCandidate(
  engine: TranslationEngine,
  request: SegmentRequest,
  maskedSpans: readonly TextSpan[],
  signal: AbortSignal,
): Promise<Candidate | OutputDefect | 'missing_marker'> {
  const masked = maskSpans(request.text, maskedSpans);
  const engineInput = engine.segmentation.normalizesUpperCase ? normalizeUpperCase(masked.text) : masked.text;
  const result = await engine.translateSegment({ ...request, text: engineInput }, signal);
  const defect = findOutputDefect(result, request.text, engine.promptPhrases);
  if (defect) return defect;
  const outputLine = result.text.trim().replace(/\s*\n\s*/g, ' ');
  const text = masked.restoreSpans(convertToLanguageScript(outputLine, request.target, request.text));
  if (text === undefined) return 'missing_marker';

  const missingNumbers = await findMissingNumbers(request.text, text, request);
  const hasAllVerbatimSpans = preservesVerbatimSpans(request.text, text);
  const candidate: Candidate = { text, warnings: [], missingNumbers, hasAllVerbatimSpans, penalty: 0 };
  if (!hasAllVerbatimSpans) candidate.penalty += PENALTIES.verbatimSpan;
  if (missingNumbers.length > 0) {
    candidate.warnings.push('number_mismatch');
    candidate.penalty += PENALTIES.number * missingNumbers.length;
  }
  if (hasScriptMismatch(text, request.text, request.target)) {
    candidate.warnings.push('script_mismatch');
    candidate.penalty += PENALTIES.script;
  }
  // An extra sentence may be a translation of the source hint itself.
  if (request.isSourceHintRequired && countSentences(text) > countSentences(request.text)) {
    candidate.penalty += PENALTIES.extraSentence;
  }
  return candidate;
}

/** Translates the text on each side of the URLs and emoji separately, so that the engine cannot alter them. */
async function translateAroundVerbatimSpans(
  engine: TranslationEngine,
  request: PipelineRequest,
  signal: AbortSignal,
): Promise<ValidatedTranslation> {
  const translation: ValidatedTranslation = { text: '', warnings: [] };
  for (const part of request.text.split(VERBATIM_SPAN_PATTERN)) {
    if (!hasTranslatableText(part)) {
      translation.text += part;
      continue;
    }
    const { text, warnings } = await translateValidatedSegment(engine, { ...request, text: part.trim() }, signal);
    translation.text += part.replace(part.trim(), () => text);
    translation.warnings.push(...warnings);
  }
  return translation;
}

/**
 * Translates one segment. When the output fails a check, retries once with the lost numbers, URLs and emoji masked.
 * @throws ApiError `untranslatable_text` when neither output is usable.
 */
export async function translateValidatedSegment(
  engine: TranslationEngine,
  request: PipelineRequest,
  signal: AbortSignal,
): Promise<ValidatedTranslation> {
  const first = await generateCandidate(engine, { ...request, isRetry: false }, [], signal);
  if (typeof first !== 'string' && first.penalty === 0) return first;

  const verbatimSpans = Array.from(request.text.matchAll(VERBATIM_SPAN_PATTERN), ({ index, 0: text }) => ({
    index,
    text,
  }));
  const maskedSpans = typeof first === 'string' ? verbatimSpans : [...verbatimSpans, ...first.missingNumbers];
  const retry = await generateCandidate(engine, { ...request, isRetry: true }, maskedSpans, signal);
  const [best] = [first, retry]
    .filter((candidate) => typeof candidate !== 'string')
    .sort((left, right) => left.penalty - right.penalty);
  if (best?.hasAllVerbatimSpans) return best;
  if (verbatimSpans.length > 0) return translateAroundVerbatimSpans(engine, request, signal);
  throw new ApiError('untranslatable_text', `The engine's output failed validation twice: ${first}, ${retry}`);
}
