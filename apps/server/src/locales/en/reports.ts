import type { ReportKind } from '@sesafar/rules';
import type { Message } from '..';

const subjects: Record<ReportKind, string> = {
  review: 'the review of',
  offering: 'the offering',
  message: 'the partner’s message about',
};

export const reports = {
  upheld: (kind: ReportKind, title: string): Message => ({
    title: 'Thank you for your report',
    body: `We have removed ${subjects[kind]} “${title}”.`,
  }),
  dismissed: (kind: ReportKind, title: string): Message => ({
    title: 'We have looked at your report',
    body: `We found nothing against our rules in ${subjects[kind]} “${title}”. If there is more to tell, chat with us.`,
  }),
};
