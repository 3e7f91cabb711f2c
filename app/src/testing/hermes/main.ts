// The program that `npm run check:hermes` runs in both engines. The host has to load first.
import { report } from './host';
import { reportDates, reportSearches, reportTexts } from './words';
import { workNight } from './night';

reportTexts();
reportDates();
reportSearches();
workNight().catch((error) => report('failed', error.stack));
