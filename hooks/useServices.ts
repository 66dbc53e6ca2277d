import type { Services } from '../services/Services';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<Services>('services');
