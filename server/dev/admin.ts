// Runs the operator commands from source, against the development database.
import {loadDevelopmentSettings} from './settings.js';

const {DATABASE_URL, SERVER_SECRET} = loadDevelopmentSettings();
Object.assign(process.env, {DATABASE_URL, SERVER_SECRET});

await import('../src/admin/main.js');
