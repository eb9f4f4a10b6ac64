import { storeKitModule } from '../../../modules/store-kit';
import { systemClock } from '../clock';
import { createStoreKitBilling } from './storeKitBilling';
import { unavailableBilling } from './unavailableBilling';

/** Google Play sells only through its billing library, which the app does not include. */
export const deviceBilling = storeKitModule ? createStoreKitBilling(storeKitModule, systemClock) : unavailableBilling;
