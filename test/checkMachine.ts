import { exitWith } from '@walkboard/server/exitWith';
import { administer } from '../dev/database';
import { findChromium } from './support/chromium';

administer('select').then(findChromium).catch(exitWith);
