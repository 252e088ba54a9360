import { exitWith } from '@walkboard/server/exitWith';
import { administer } from '../dev/database';
import { findChromium } from '../dev/chromium';

administer('select').then(findChromium).catch(exitWith);
