import moment from 'moment-timezone/moment-timezone';
import timezones from './generated/timezones.json';

// The build without data, plus the rules from `npm run generate:timezones`.
moment.tz.load(timezones);

export {moment};
