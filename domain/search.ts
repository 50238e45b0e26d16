import { assemble, canBeChoseong, combineCharacter, disassemble, hasBatchim } from 'es-hangul';

import type { Project, Task } from './records';
import { foldForSearch } from './text';

const HANGUL_SYLLABLE = /^[가-힣]$/;
const HANGUL_CONSONANT = /[ㄱ-ㅎ]/g;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;

// Unicode orders syllables by initial consonant, then by 21 vowels, then by 28 finals.
const SYLLABLES_PER_INITIAL = 21 * 28;

const syllablesByInitial = new Map<string, { syllable: string; jamo: string }[]>();

function listSyllables(initial: string): { syllable: string; jamo: string }[] {
  let syllables = syllablesByInitial.get(initial);
  if (!syllables) {
    const firstCode = combineCharacter(initial, 'ㅏ').charCodeAt(0);
    syllables = Array.from({ length: SYLLABLES_PER_INITIAL }, (_, offset) => {
      const syllable = String.fromCharCode(firstCode + offset);
      return { syllable, jamo: disassemble(syllable) };
    });
    syllablesByInitial.set(initial, syllables);
  }
  return syllables;
}

function createInitialPattern(initial: string): string {
  return `[${initial}${combineCharacter(initial, 'ㅏ')}-${combineCharacter(initial, 'ㅣ', 'ㅎ')}]`;
}

/** Matches what further typing can turn the syllable into: 고 into 과, or 복 into 보고. */
function createPartialSyllablePattern(syllable: string): string {
  const jamo = disassemble(syllable);
  const completions = listSyllables(jamo.charAt(0)).filter((candidate) => candidate.jamo.startsWith(jamo));
  const completionPattern = `[${completions.map((candidate) => candidate.syllable).join('')}]`;
  if (!hasBatchim(syllable)) return completionPattern;
  return `(?:${completionPattern}|${assemble([...jamo.slice(0, -1)])}${createInitialPattern(jamo.slice(-1))})`;
}

function createTermPattern(term: string): RegExp {
  // A Korean keyboard joins two typed initials, such as ㅂ and ㅅ, into one cluster.
  const characters = [...term.replace(HANGUL_CONSONANT, (consonant) => disassemble(consonant))];
  const patterns = characters.map((character, index) => {
    if (canBeChoseong(character)) return createInitialPattern(character);
    if (index === characters.length - 1 && HANGUL_SYLLABLE.test(character)) {
      return createPartialSyllablePattern(character);
    }
    return character.replace(REGEXP_SYNTAX, '\\$&');
  });
  return new RegExp(patterns.join(''));
}

/** Returns a predicate that is true when text from foldForSearch contains every word of `query`. */
export function createMatcher(query: string): (foldedText: string) => boolean {
  const patterns = foldForSearch(query).split(/\s+/).filter(Boolean).map(createTermPattern);
  return (foldedText) => patterns.every((pattern) => pattern.test(foldedText));
}

/** Returns a function that searches title, notes and project name, and preserves the order of `tasks`. */
export function createTaskSearch(
  tasks: readonly Task[],
  projects: ReadonlyMap<string, Project>,
): (query: string) => readonly Task[] {
  const foldTask = ({ title, notes, projectId }: Task): string =>
    foldForSearch(`${title}\n${notes}\n${projects.get(projectId ?? '')?.name ?? ''}`);
  let foldedTexts: string[] | undefined;

  return (query) => {
    if (!query.trim()) return tasks;
    const texts = (foldedTexts ??= tasks.map(foldTask));
    const isMatch = createMatcher(query);
    return tasks.filter((_task, index) => isMatch(texts[index]!));
  };
}
