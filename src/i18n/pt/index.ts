import * as common from './common';
import * as history from './history';
import * as practice from './practice';
import * as settings from './settings';

export const pt = { ...common, ...practice, ...history, ...settings };
