import vocabulary from '../../data/jobVocabulary.json';
import type { RecognizedLine } from '../common/recognizedText';
import { createKeywordMatcher, indexSynonyms, splitWords } from '../common/words';
import { joinRows } from './joinRows';

type Action = keyof typeof vocabulary.actions;

/** A part or an action of the vocabulary, or any other word. */
interface Term {
  kind: 'part' | 'action' | 'word';
  name: string;
}

const MAX_PHRASE_WORD_COUNT = 4;
/** A row or a title that names only a part means replacing it. */
const DEFAULT_ACTION: Action = 'replace';

const PARTS_BY_KEY = indexSynonyms(vocabulary.parts);
const ACTIONS_BY_KEY = indexSynonyms(vocabulary.actions);
const findNotDoneReason = createKeywordMatcher(vocabulary.notDone);

function toSingular(word: string): string {
  return word.replace(/s$/, '');
}

/** Returns the longest known phrase at the start of `words`, so that `oil filter` is not `oil`. */
function readTerm(words: string[]): { term: Term; wordCount: number } {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const key = words.slice(0, wordCount).join('');
    const part = PARTS_BY_KEY.get(key) ?? PARTS_BY_KEY.get(toSingular(key));
    if (part) return { term: { kind: 'part', name: part }, wordCount };
    const action = ACTIONS_BY_KEY.get(key);
    if (action) return { term: { kind: 'action', name: action }, wordCount };
  }
  return { term: { kind: 'word', name: toSingular(words[0] ?? '') }, wordCount: 1 };
}

function listTerms(text: string): Term[] {
  const words = splitWords(text.replace(/[&+]/g, ' and '));
  const terms: Term[] = [];
  for (let index = 0; index < words.length;) {
    const { term, wordCount } = readTerm(words.slice(index, index + MAX_PHRASE_WORD_COUNT));
    if (term.kind !== 'word' || !vocabulary.ignoredWords.includes(words[index] ?? '')) terms.push(term);
    index += wordCount;
  }
  return terms;
}

/** Returns the terms of each job in a title such as `Coolant and spark plugs`. */
function splitJobs(title: string): Term[][] {
  const jobs: Term[][] = [[]];
  for (const term of listTerms(title)) {
    if (vocabulary.conjunctions.includes(term.name)) jobs.push([]);
    else jobs.at(-1)?.push(term);
  }
  return jobs;
}

function listActions(terms: Term[]): string[] {
  const actions = terms.filter(({ kind }) => kind === 'action').map(({ name }) => name);
  return actions.length > 0 ? actions : [DEFAULT_ACTION];
}

function isJobInRow(job: Term[], row: Term[]): boolean {
  const subjects = job.filter(({ kind }) => kind !== 'action');
  if (!subjects.every((subject) => row.some(({ name }) => name === subject.name))) return false;
  const jobActions = listActions(job);
  // A bare action applies to the whole vehicle: `Brake fluid inspection` is not `Inspection`.
  if (
    subjects.length === 0 &&
    (jobActions.includes(DEFAULT_ACTION) || row.some(({ kind }) => kind === 'part'))
  ) {
    return false;
  }
  const rowActions = listActions(row);
  return jobActions.every((action) => rowActions.includes(action));
}

/** Returns whether `row` is a heading such as `Recommended work`, which has no item of its own. */
function isAdviceHeading(row: string): boolean {
  return (
    findNotDoneReason(row) === 'advice' &&
    !/\d/.test(row) &&
    listTerms(row).every(({ kind }) => kind !== 'part')
  );
}

/** Returns the `titles` whose job the recognized `lines` of a workshop invoice list as done. */
export function findNamedJobs(lines: RecognizedLine[], titles: string[]): string[] {
  const rows = joinRows(lines);
  const adviceIndex = rows.findIndex(isAdviceHeading);
  const workRows = (adviceIndex < 0 ? rows : rows.slice(0, adviceIndex))
    .filter((row) => !findNotDoneReason(row))
    .map(listTerms);
  return titles.filter((title) =>
    splitJobs(title).every((job) => workRows.some((row) => isJobInRow(job, row))),
  );
}
