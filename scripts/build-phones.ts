// Exports the iOS and Android bundles into dist/phones.

import { exportApp } from './expo';
import { assertNoStandIns } from './release-check';

// The Hermes compiler has no build for Linux on Arm.
const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';

exportApp('dist/phones', ['ios', 'android'], lacksCompiler ? ['--no-bytecode'] : []);
assertNoStandIns('dist/phones');
