import { adminLinks } from './admin';
import { browseLinks } from './browse';
import { departuresLinks } from './departures';
import { ordersLinks } from './orders';
import { supportLinks } from './support';
import { umrahLinks } from './umrah';

export const sampleLinks = [adminLinks, browseLinks, departuresLinks, ordersLinks, supportLinks, umrahLinks];
