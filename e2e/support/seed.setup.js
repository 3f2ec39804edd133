import { test } from '@playwright/test';

import { runServerCommand } from './commands.js';

test('seed the database', () => runServerCommand('seed'));
