import { startModels } from './models/startModels';
import { serve } from './serve';
import { readConfig } from './config';

const config = readConfig(process.env);
await serve(startModels(config), config);
