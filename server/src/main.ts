import { startModels } from './models/startModels';
import { serve } from './serve';
import { readSettings } from './settings';

const settings = readSettings(process.env);
await serve(startModels(settings), settings);
