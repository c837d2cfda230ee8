export const health = {
  vaccination: 'Vaccination',
  rule: 'The meningitis shot is due at least {{days}} days before you arrive.',
  signIn: 'Sign in to see each traveller’s certificate',
  stroke: { title: 'Heat stroke is an emergency', signs: 'Any of these after time in the heat:', steps: 'Act at once' },
  heat: 'Heat and hydration',
  caution: 'General guidance. Your own doctor’s advice comes first.',
};
