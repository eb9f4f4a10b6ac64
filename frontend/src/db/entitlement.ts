import { defineLocalValue } from './localValues';
import type { Entitlement } from '../domain/entitlement';

/** The store's last answer, which keeps Pro working offline. */
export const cachedEntitlement = defineLocalValue<Entitlement>('entitlement');
