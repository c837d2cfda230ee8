import { also, asPilgrim, form, type Creations } from '../approaches';
import { chooseScan, press } from '../controls';

const uploadPhoto = also(form(asPilgrim('/documents'), '', {}, 'Upload'), async ({ page }) => {
  await press(page, /^Photo/);
  await chooseScan(page);
});

export const accountCreations: Creations = {
  addTraveller: ['travellers', form(asPilgrim('/documents'), 'Add a traveller', { 'Full name': 'Sumarni' }, 'Save')],
  uploadFile: ['documents', uploadPhoto, 'In review'],
  addDocument: ['documents', uploadPhoto, 'In review'],
  inviteFamily: [
    'family_links',
    form(asPilgrim('/family'), 'Invite family', { 'Phone number or e-mail': 'ahmad@example.test' }, 'Send invitation'),
  ],
};
