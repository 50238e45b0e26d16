import { backup } from './backup';
import { common } from './common';
import { planning } from './planning';
import { settings } from './settings';
import { tasks } from './tasks';
import { waiting } from './waiting';

export const en = { ...common, ...tasks, ...planning, ...waiting, ...settings, ...backup };
