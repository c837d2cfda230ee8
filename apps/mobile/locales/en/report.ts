export const report = {
  action: { review: 'Report this review', offering: 'Report this offering', message: 'Report this message' },
  who: 'Only the Sesafar team reads your report. We will tell you what we decide.',
  why: 'What is wrong?',
  reasons: {
    scam: 'A scam, or payment outside the app',
    misleading: 'False or misleading',
    offensive: 'Abusive or indecent',
    personal_data: 'Shows personal details',
    spam: 'Spam or advertising',
    other: 'Something else',
  },
  note: 'Tell us more',
  send: 'Send report',
  sent: 'Report sent. Thank you.',
};
