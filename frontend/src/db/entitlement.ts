import type { Entitlement } from '../domain/entitlement';
import { defineLocalValue } from './localValues';

/** The store's last answer, which keeps Pro working offline. */
export const cachedEntitlement = defineLocalValue<Entitlement>('entitlement');
