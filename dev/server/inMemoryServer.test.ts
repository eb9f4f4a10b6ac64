import { describeServerContract } from '@fendertag/backend/test/contract/serverContract';

import { createInMemoryApp } from './createInMemoryApp';

describeServerContract((limits) => createInMemoryApp({ limits }));
