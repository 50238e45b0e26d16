import type { waiting as english } from '../en/waiting';
import type { Translation } from '../types';

export const waiting: Translation<typeof english> = {
  waiting: {
    subtitle: '기다리는 회신 {{count}}건',
    subtitle_zero: '기다리는 회신 없음',
    filter: { waiting: '대기 중', received: '회신 받음' },
    group: { overdue: '회신 지연', dueSoon: '이틀 이내', later: '그 이후', received: '회신 받음' },
    empty: {
      waiting: {
        title: '기다리는 회신이 없어요',
        message: '받아야 할 답을 적어 두면 다시 연락할 때를 알려 드려요.',
      },
      received: { title: '받은 회신이 없어요', message: '회신 받음으로 표시한 항목은 여기에 모여요.' },
    },
    add: '회신 대기 추가',
    new: '새 회신 대기',
    edit: '회신 대기 수정',
    subject: '제목',
    subjectPlaceholder: '어떤 회신을 기다리나요?',
    waitingOn: '상대방',
    waitingOnPlaceholder: '이름 또는 팀',
    sentDate: '보낸 날',
    expectedDate: '회신 예정일',
    linkedTask: '연결된 할 일',
    chooseTask: '할 일 선택',
    expected: '{{date}} 회신 예정',
    sent: '{{date}} 보냄',
    daysLate: '{{count}}일 지남',
    followUpCount: '{{count}}번 다시 연락함',
    followedUp: '다시 연락함',
    followUpTitle: '회신은 언제쯤 올까요?',
    received: '회신 받음',
    sendMessage: '다시 연락하기',
    message:
      '안녕하세요. {{date}}에 말씀드린 “{{subject}}” 건으로 연락드립니다. 언제쯤 회신을 받을 수 있을지 알려 주시면 감사하겠습니다.',
    deleteTitle: '회신 대기를 삭제할까요?',
    deleteMessage: '“{{subject}}”\n알림도 더 이상 오지 않아요.',
    missingTitle: '회신 대기를 찾을 수 없어요',
  },
};
