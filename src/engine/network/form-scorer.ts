import { CHOOSER, createChooserWindow, describeTypedWord } from './chooser';
import { selectConjunctionWeights } from './features';
import { computeLogSoftmax, computeLogSumExp } from './log-softmax';
import type { Model } from './model';
import { getUnigramScore, type Token, type Vocabulary } from './vocabulary';
import { createLeftWindow } from './window';

export interface FormQuery {
  /** Output of `tokenize` for the text before the word, in its own case. */
  readonly precedingTokens: readonly string[];
  /** Lower-case forms that differ only in diacritics and hyphens, such as sau, său and s-au. */
  readonly forms: readonly string[];
  /** Whether the word was typed with a capital. */
  readonly isCapitalized: boolean;
  /**
   * Nothing, the next token, or the next word and the punctuation marker that finished it.
   * The next word's diacritics are ignored.
   */
  readonly followingTokens: readonly string[];
}

// The affinity model learns from every word and the chooser only from ambiguous ones, so their
// errors differ, and their geometric mean beats both.
const GENERATIVE_WEIGHT = 0.3;
// The generative score costs one forward pass per form, and rarely overturns a chooser this sure.
const DECISIVE_LOG_PROBABILITY = Math.log(0.95);

export class FormScorer {
  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly chooser: Model,
    private readonly affinity: Model,
  ) {}

  /** `context` describes the end of `query.precedingTokens`. */
  scoreForms(context: readonly Token[], query: FormQuery): number[] {
    const { vocabulary, chooser } = this;
    const candidates = query.forms.map(vocabulary.describeToken);
    const [nextReadings = [], afterNextReadings] = query.followingTokens.map(
      vocabulary.describeReadings,
    );
    const window = createChooserWindow(
      createLeftWindow(context),
      describeTypedWord(vocabulary, query.forms[0], query.isCapitalized),
      nextReadings,
      afterNextReadings,
    );
    const output = chooser.encodeContext(window);
    const weightIndices = selectConjunctionWeights(CHOOSER, window, candidates);
    const chooserScores = computeLogSoftmax(
      candidates.map(
        (candidate, index) =>
          chooser.scoreCandidate(output, chooser.embedCandidate(candidate)) +
          chooser.sumConjunctionWeights(weightIndices[index]),
      ),
    );
    if (Math.max(...chooserScores) > DECISIVE_LOG_PROBABILITY) return chooserScores;

    return computeLogSoftmax(
      this.computeGenerativeScores(context, candidates, nextReadings).map(
        (score, index) =>
          GENERATIVE_WEIGHT * score + (1 - GENERATIVE_WEIGHT) * chooserScores[index],
      ),
    );
  }

  /** Returns ln P(candidate, any of `nextReadings` | context), up to a constant. */
  private computeGenerativeScores(
    context: readonly Token[],
    candidates: readonly Token[],
    nextReadings: readonly Token[],
  ): number[] {
    const scores = this.scoreSuccessors(context, candidates);
    if (nextReadings.length === 0) return scores;
    return scores.map((score, index) => {
      const nextScores = this.scoreSuccessors([...context, candidates[index]], nextReadings);
      return score + computeLogSumExp(nextScores);
    });
  }

  private scoreSuccessors(context: readonly Token[], successors: readonly Token[]): number[] {
    const { affinity } = this;
    const output = affinity.encodeContext(createLeftWindow(context));
    return successors.map(
      (token) =>
        getUnigramScore(token) + affinity.scoreCandidate(output, affinity.embedCandidate(token)),
    );
  }
}
