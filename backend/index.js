#!/usr/bin/env node
import { runCommandLine } from './src/cli/index.js';

await runCommandLine(process.argv);
