export const faq = {
  title: 'FAQ',
  add: 'Add a question',
  edit: 'Edit question',
  question: { id: 'Question in Indonesian', en: 'Question in English' },
  answer: { id: 'Answer in Indonesian', en: 'Answer in English' },
  save: 'Save and publish',
  saved: 'It is in the Help Center now',
  raise: 'Move up: {{question}}',
  deleteOne: 'Delete: {{question}}',
  delete: {
    title: 'Delete this question?',
    body: '“{{question}}” leaves the Help Center in both languages.',
    action: 'Delete question',
  },
  empty: { title: 'No questions', body: 'Add what pilgrims ask most, so that they need not wait for a reply.' },
};
