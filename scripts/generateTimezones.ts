/**
 * Writes the app's timezone rules: every zone, for the years that a schedule
 * can name. The package's full data is a tenth of the bundle size limit, and
 * its own reduced builds end within a few years.
 */
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';

const START_YEAR = 2020;
const END_YEAR = 2100;
const OUTPUT_FILE = path.join(
  __dirname,
  '../src/domain/generated/timezones.json',
);

const zones = moment.tz.names().flatMap(name => {
  const zone = moment.tz.zone(name);
  return zone ? [{...zone, name}] : [];
});
const bundle = moment.tz.filterLinkPack(
  {version: moment.tz.dataVersion, zones, links: []},
  START_YEAR,
  END_YEAR,
);
writeFileSync(OUTPUT_FILE, `${JSON.stringify(bundle, null, 1)}\n`);
