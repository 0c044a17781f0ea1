import * as common from './common';
import * as history from './history';
import * as practice from './practice';
import * as settings from './settings';

export const en = { ...common, ...practice, ...history, ...settings };
