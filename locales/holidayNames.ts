import type { Language } from './types';

const ENGLISH_NAMES: Record<string, string> = {
  '1월 1일': 'New Year’s Day',
  '설날 전날': 'Seollal holiday',
  설날: 'Seollal',
  '설날 다음 날': 'Seollal holiday',
  '3ㆍ1절': 'Independence Movement Day',
  노동절: 'Labour Day',
  어린이날: 'Children’s Day',
  '부처님 오신 날': 'Buddha’s Birthday',
  현충일: 'Memorial Day',
  제헌절: 'Constitution Day',
  광복절: 'Liberation Day',
  '추석 전날': 'Chuseok holiday',
  추석: 'Chuseok',
  '추석 다음 날': 'Chuseok holiday',
  개천절: 'National Foundation Day',
  한글날: 'Hangul Day',
  기독탄신일: 'Christmas Day',
};

/** The everyday Korean name, where the legal name differs. */
const KOREAN_NAMES: Record<string, string> = {
  '1월 1일': '새해 첫날',
  '설날 전날': '설 연휴',
  '설날 다음 날': '설 연휴',
  '3ㆍ1절': '삼일절',
  '추석 전날': '추석 연휴',
  '추석 다음 날': '추석 연휴',
  기독탄신일: '성탄절',
};

const SUBSTITUTE_NAME = /^대체공휴일\((.+)\)$/;

function translateName(officialName: string, language: Language): string {
  const substitutedName = SUBSTITUTE_NAME.exec(officialName)?.[1];
  if (substitutedName) {
    const name = translateName(substitutedName, language);
    return language === 'ko' ? `${name} 대체공휴일` : `${name} (substitute)`;
  }
  if (language === 'ko') return KOREAN_NAMES[officialName] ?? officialName;
  return ENGLISH_NAMES[officialName] ?? (officialName.includes('선거') ? 'Election Day' : 'Public holiday');
}

/** `officialNames` are the Korean names of one date in the holiday data. */
export function formatHolidayNames(officialNames: readonly string[], language: Language): string {
  return officialNames.map((name) => translateName(name, language)).join(', ');
}
