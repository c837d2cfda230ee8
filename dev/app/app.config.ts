// Lets this file import the app's own settings, which are TypeScript.
import 'tsx/cjs';
import { appConfig } from '../../apps/mobile/app.config';

export default appConfig('../../apps/mobile');
