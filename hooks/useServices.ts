import type { Services } from '../services/Services';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('services');
