export { commonDhikr } from './dhikr';
export { emergencyAdvice, helpPhrases } from './emergencies';
export { surroundings } from './explore';
export { heatAdvice, heatStrokeSigns, heatStrokeSteps } from './health';
