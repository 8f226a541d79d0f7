import { isEncodableForm } from '../../src/engine/dictionary/entry';
import { tokenize } from '../../src/romanian/tokenizer';
import { COUNT_GROUPS, type CountGroup } from '../statistics/count-groups';
import type { CorpusCounts } from '../statistics/count-files';
import { countNgrams } from '../statistics/ngram-counter';
import type { NgramCounts } from '../statistics/ngram-counts';
import { showsOwnCase } from '../corpus/read-tokens';
import { Vocabulary } from '../statistics/vocabulary';
import { estimateUnseenFrequencies, type Inflections } from './inflections';
import { TextGroup, type GroupWeights } from './text-group';
import { UnigramModel } from './unigram-model';
import type { WordLists } from './word-lists';

const GROUP_WEIGHTS: Readonly<Record<CountGroup | 'messages', GroupWeights>> = {
  messages: { share: 0.25, contextWeight: 3, predictsNames: true },
  humanTalk: { share: 0.2, contextWeight: 8, predictsNames: false },
  machineTalk: { share: 0.12, contextWeight: 3, predictsNames: false },
  prose: { share: 0.43, contextWeight: 1, predictsNames: true },
};
const MAX_UNSEEN_FORM_COUNT = 60_000;

export interface WordModelInputs {
  readonly corpusCounts: CorpusCounts;
  /** The project's corpus, less its held-out slice. */
  readonly messages: readonly string[];
  readonly inflections: Inflections;
  readonly wordLists: WordLists;
}

export interface WordModel {
  /** By vocabulary id: every token that has a probability of its own. */
  readonly forms: readonly string[];
  readonly groups: readonly TextGroup[];
  readonly unigrams: UnigramModel;
  readonly isForeign: (form: string) => boolean;
  readonly isOffensive: (form: string) => boolean;
}

/** Joins the corpus statistics, the messages and the word lists in one vocabulary. */
export async function trainWordModel({
  corpusCounts,
  messages,
  inflections,
  wordLists,
}: WordModelInputs): Promise<WordModel> {
  const vocabulary = new Vocabulary(corpusCounts.words);
  const groups = [
    new TextGroup(await countMessages(messages, vocabulary), 0, GROUP_WEIGHTS.messages),
    ...COUNT_GROUPS.map(
      (name, column) => new TextGroup(corpusCounts.ngrams, column, GROUP_WEIGHTS[name]),
    ),
  ].filter((group) => group.tokenCount > 0);

  const unigrams = new UnigramModel(vocabulary, groups);
  const unseenForms = estimateUnseenFrequencies(
    inflections,
    (form) => unigrams.getFrequency(form),
    MAX_UNSEEN_FORM_COUNT,
  );
  const foreignWords = new Map(wordLists.englishWords);
  for (const form of [...inflections.forms, ...wordLists.informalWords.keys()])
    foreignWords.delete(form);
  for (const [form, frequency] of [...unseenForms, ...wordLists.informalWords, ...foreignWords]) {
    unigrams.addFrequency(form, frequency);
  }

  // Only vocabulary words carry flags, so every offensive form joins it.
  const offensiveForm = new RegExp(
    `^(${wordLists.offensivePatterns.join('|').replaceAll('*', '.*')})$`,
  );
  const isOffensive = (form: string): boolean => offensiveForm.test(form.toLowerCase());
  for (const form of [
    ...wordLists.offensivePatterns.filter(isEncodableForm),
    ...inflections.forms.filter(isOffensive),
  ]) {
    unigrams.addFrequency(form, 0);
  }
  return {
    forms: vocabulary.forms,
    groups,
    unigrams,
    isOffensive,
    isForeign: (form) => foreignWords.has(form),
  };
}

/** The messages are spell-checked, so all their words join the vocabulary. */
function countMessages(messages: readonly string[], vocabulary: Vocabulary): Promise<NgramCounts> {
  const sentences = messages.map(tokenize).map((tokens) =>
    vocabulary.encodeTokens(tokens).map((id, index) => {
      const token = tokens[index];
      const lowerCaseToken = token.toLowerCase();
      if (!isEncodableForm(token)) return id;
      if (!showsOwnCase(tokens, index))
        return vocabulary.forms[id] === token ? id : vocabulary.addWord(lowerCaseToken);
      return vocabulary.forms[id] === lowerCaseToken ? id : vocabulary.addWord(token);
    }),
  );
  return countNgrams((onSentence) => sentences.forEach((ids) => onSentence(ids, 0)), {
    vocabularySize: vocabulary.forms.length,
    groupPriorities: [1],
    minBigramPriority: 1,
    minTrigramCount: 1,
  });
}
