import { buildTask, TIMESTAMP } from '@/test/records';

import { createTaskSearch } from './search';

const PROJECTS = new Map([
  ['work', { id: 'work', name: '외주 Client', color: '#000000', createdAt: TIMESTAMP, updatedAt: TIMESTAMP }],
]);

function isFound(query: string, overrides: object) {
  return createTaskSearch([buildTask(overrides)], PROJECTS)(query).length === 1;
}

test.each([
  ['évaluation', 'Évaluation'],
  ['evaluation', 'Évaluation'],
  ['보고서', '보고서'.normalize('NFD')],
  ['보고서'.normalize('NFD'), '보고서'],
])('field report 13: %s finds %s', (query, title) => {
  expect(isFound(query, { title })).toBe(true);
});

test.each([
  ['ㅂㄱㅅ', '통계 보고서'],
  ['보ㄱ', '보고서'],
  ['복', '보고서'],
  ['보곳', '보고서'],
  ['고', '과제'],
  ['달', '닭갈비'],
  ['닭', '달걀'],
  ['ㅄ', '부서'],
  ['final report', 'Report (final)'],
  ['50%', 'Save 50% now'],
  ['a_b', 'a_b'],
  ['c++ (', 'C++ (draft)'],
])('%s finds %s', (query, title) => {
  expect(isFound(query, { title })).toBe(true);
});

test.each([
  ['%', 'Report'],
  ['r_port', 'Report'],
  ['r.port', 'Report'],
  ['ㅂㅅ', '보고서'],
  ['복', '보도'],
  ['보서', '복서'],
])('%s does not find %s', (query, title) => {
  expect(isFound(query, { title })).toBe(false);
});

test('searches notes', () => {
  expect(isFound('appendix', { notes: 'Add the\nAppendix' })).toBe(true);
});

test('searches the project name', () => {
  expect(isFound('ㅇㅈ', { projectId: 'work' })).toBe(true);
});

test('accepts every Hangul syllable and letter as a query', () => {
  const range = (first: number, last: number) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCharCode(first + offset));
  const characters = [
    ...range(0xac00, 0xd7a3).filter((_, index) => index % 11 === 0),
    ...range(0x3131, 0x3163),
  ];
  const clusters = /[ㄳㄵㄶㄺ-ㅀㅄ]/;
  expect(characters.filter((text) => !isFound(text, { title: text }) && !clusters.test(text))).toEqual([]);
});
