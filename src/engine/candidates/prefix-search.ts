import { END_LABEL } from '../dictionary/entry';
import type { NgramTable } from '../dictionary/ngram-table';
import {
  HAS_SIBLING_FLAG,
  LABEL_MASK,
  TARGET_SHIFT,
  type GraphPosition,
  type WordGraph,
} from '../dictionary/word-graph';
import type { LanguageModel } from '../model/language-model';
import type { TypedWord } from '../typed-word';
import {
  describeLetters,
  MAX_DISTANCE,
  SUBSTITUTION,
  type LetterError,
  type TypedLetter,
} from './typing-errors';
import { P } from '../tuning';

/** A prefix in the lexicon that all the typed letters could stand for. */
export interface PrefixMatch {
  readonly position: GraphPosition;
  /** The words that end here. */
  readonly wordPosition: GraphPosition | undefined;
  readonly likelihood: number;
  readonly distance: number;
  /** The prefix is exact, or has one substitution after its second letter. */
  readonly isCompletable: boolean;
}

/** A path is abandoned when it cannot reach this share of the best match's probability. */
const BEAM_RATIO = P('beam', 5e-3);
const MIN_MATCH_PROBABILITY = P('minPath', 3e-13);
/** How far the words that merely start with a prefix count toward its probability. */
const COMPLETION_SHARE = P('cshare', 0.1);
/** Admits any single error, and touches that landed near a border on top of it. */
const SINGLE_ERROR_LIKELIHOOD = SUBSTITUTION.likelihood;
/** Multiple errors are searched for only when no match reaches this probability. */
const SUFFICIENT_PROBABILITY = P('suff', 3e-11);
/** Bounds the time of a keystroke, whatever is typed. */
const MAX_VISIT_COUNT = P('visits', 2000);
/** By the number of letters left: only a part of a prefix's mass goes on to match them. */
const LOOKAHEAD_FACTORS = [1, 10, 100, 200];
const EXACT_PREFIX_LENGTH = 2;

export function findPrefixMatches(model: LanguageModel, typed: TypedWord): PrefixMatch[] {
  const search = new PrefixSearch(model, typed);
  search.extendSearch(SINGLE_ERROR_LIKELIHOOD);
  if (search.bestProbability < SUFFICIENT_PROBABILITY) search.extendSearch(0);
  return search.matches;
}

/** Walks the lexicon depth first, trying the typed letter before any error at each position. */
class PrefixSearch {
  readonly matches: PrefixMatch[] = [];
  bestProbability = 0;
  private minProbability = MIN_MATCH_PROBABILITY;
  private minLikelihood = Infinity;
  private maxLikelihood = Infinity;
  private visitCount = 0;
  private readonly graph: WordGraph;
  private readonly ngrams: NgramTable;
  private readonly letters: readonly TypedLetter[];

  constructor(model: LanguageModel, typed: TypedWord) {
    this.graph = model.lexicon.graph;
    this.ngrams = model.ngrams;
    this.letters = describeLetters(typed);
  }

  /** Adds the matches from `minLikelihood` up to where the previous call stopped. */
  extendSearch(minLikelihood: number): void {
    this.maxLikelihood = this.minLikelihood;
    this.minLikelihood = minLikelihood;
    this.visitPosition(this.graph.root, 0, 1, 0, true, 1);
  }

  /** The first `index` typed letters are taken to mean `position`, which has at most `maxMass`. */
  private visitPosition(
    position: GraphPosition,
    index: number,
    likelihood: number,
    distance: number,
    isCompletable: boolean,
    maxMass: number,
  ): void {
    if (++this.visitCount > MAX_VISIT_COUNT) return;
    const letter = this.letters[index];
    const next = this.graph.followLabel(position, letter.label);
    if (letter.label === END_LABEL)
      this.addMatch(position, next, likelihood, distance, isCompletable);
    else if (next)
      this.visitPosition(next, index + 1, likelihood, distance, isCompletable, maxMass);

    const minProbability =
      this.minProbability *
      LOOKAHEAD_FACTORS[Math.min(this.letters.length - 1 - index, LOOKAHEAD_FACTORS.length - 1)];
    let mass = -1;
    for (let errorIndex = 0; errorIndex < letter.errors.length; errorIndex++) {
      const error = letter.errors[errorIndex];
      const nextLikelihood = likelihood * error.likelihood;
      if (nextLikelihood < this.minLikelihood || nextLikelihood * maxMass < minProbability) return;
      if (distance + error.distance > MAX_DISTANCE) continue;
      if (mass < 0) mass = this.ngrams.getUnigramMass(position);
      if (nextLikelihood * mass < minProbability) return;
      this.visitError(error, position, index, nextLikelihood, distance, mass);
    }
  }

  private visitError(
    error: LetterError,
    position: GraphPosition,
    index: number,
    likelihood: number,
    previousDistance: number,
    mass: number,
  ): void {
    const { graph, letters } = this;
    const distance = previousDistance + error.distance;
    const isFirstLateError = previousDistance === 0 && index >= EXACT_PREFIX_LENGTH;
    if (error.kind === 'insertion') {
      this.visitPosition(position, index + 1, likelihood, distance, false, mass);
    } else if (error.kind === 'neighbor') {
      const next = graph.followLabel(position, error.label);
      if (next) this.visitPosition(next, index + 1, likelihood, distance, isFirstLateError, mass);
    } else if (error.kind === 'transposition') {
      const middle = graph.followLabel(position, letters[index + 1].label);
      const next = middle && graph.followLabel(middle, letters[index].label);
      if (next) this.visitPosition(next, index + 2, likelihood, distance, false, mass);
    } else {
      const isSubstitution = error.kind === 'substitution';
      const nextIndex = isSubstitution ? index + 1 : index;
      const { edges } = graph;
      let edge = position.node;
      do {
        const label = edges[edge] & LABEL_MASK;
        if (label === END_LABEL || label === letters[index].label) continue;
        // Near the root, or after another error, two errors in a row would match too much.
        if (
          !isFirstLateError &&
          graph.findEdge(edges[edge] >>> TARGET_SHIFT, letters[nextIndex].label) < 0
        )
          continue;
        this.visitPosition(
          graph.followEdge(position, edge),
          nextIndex,
          likelihood,
          distance,
          isSubstitution && isFirstLateError,
          mass,
        );
      } while (edges[edge++] & HAS_SIBLING_FLAG);
    }
  }

  private addMatch(
    position: GraphPosition,
    wordPosition: GraphPosition | undefined,
    likelihood: number,
    distance: number,
    isCompletable: boolean,
  ): void {
    const wordMass = wordPosition ? this.ngrams.getUnigramMass(wordPosition) : 0;
    const completionMass = isCompletable ? this.ngrams.getUnigramMass(position) : 0;
    const probability = likelihood * (wordMass + COMPLETION_SHARE * completionMass);
    if (probability < this.minProbability || likelihood >= this.maxLikelihood) return;
    this.bestProbability = Math.max(this.bestProbability, probability);
    this.minProbability = Math.max(this.minProbability, BEAM_RATIO * probability);
    this.matches.push({ position, wordPosition, likelihood, distance, isCompletable });
  }
}
