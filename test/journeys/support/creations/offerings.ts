import { also, atOffering, form, type Creations } from '../approaches';
import { fillIn } from '../controls';

export const offeringsCreations: Creations = {
  duplicateOffering: ['offerings', form(atOffering, 'Duplicate', {}, 'Duplicate')],
  addOfferingSlots: [
    'slots',
    also(form(atOffering, 'Add dates', { Quota: '45' }, 'Add dates'), ({ page, given }) =>
      fillIn(page, { 'First day': given.inDays(90), 'Last day': given.inDays(98) }),
    ),
  ],
  createOffering: [
    'offerings',
    form(
      async (given) => ['/partner', await given.partner()],
      'New offering',
      { Name: 'Umrah Rajab', 'Price per person': '31.900.000' },
      'Publish',
    ),
  ],
};
