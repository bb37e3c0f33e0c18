import auth from './auth.json';
import boxOffice from './boxOffice.json';
import common from './common.json';
import directory from './directory.json';
import notifications from './notifications.json';
import payments from './payments.json';
import profile from './profile.json';
import scanner from './scanner.json';
import schedule from './schedule.json';
import tickets from './tickets.json';
import wallet from './wallet.json';

export default {
  auth,
  boxOffice,
  common,
  directory,
  notifications,
  payments,
  profile,
  scanner,
  schedule,
  tickets,
  wallet,
};
