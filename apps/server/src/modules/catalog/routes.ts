import type { Handlers } from '../../http/handler';
import { archiveOffering, createOffering, publishOffering, updateOffering } from './edit-offering';
import { deleteSlot, setSeasonDays, updateSlot } from './edit-slots';
import { listDepartureCities, listOfferings, listSimilarOfferings } from './list-offerings';
import { readOperatorSettings, updateOperatorSettings } from './operator-settings';
import { getOffering, getOfferingPhoto } from './read-offering';
import { listOfferingReviews } from './reviews';
import { listSavedOfferings, saveOffering, unsaveOffering } from './saved-offerings';

export const catalogHandlers = {
  listOfferings: (services, _caller, query) => listOfferings(services, query),
  listDepartureCities,
  getOffering: (services, _caller, { id }) => getOffering(services, id),
  getOfferingPhoto: (services, _caller, photo) => getOfferingPhoto(services, photo),
  listSimilarOfferings: (services, _caller, { id }) => listSimilarOfferings(services, id),
  listOfferingReviews,
  listSavedOfferings,
  saveOffering,
  unsaveOffering,
  createOffering,
  updateOffering,
  publishOffering,
  archiveOffering,
  updateSlot,
  setSeasonDays,
  deleteSlot,
  getOperatorSettings: ({ db }) => readOperatorSettings(db),
  updateOperatorSettings,
} satisfies Partial<Handlers>;
