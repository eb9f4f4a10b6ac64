import { logModification } from '@fendertag/frontend/src/db/modifications';
import { updateParts } from '@fendertag/frontend/src/db/parts';
import { toCalendarDate } from '@fendertag/frontend/src/domain/calendarDate';
import type { FieldsOf } from '@fendertag/frontend/src/domain/records';

import { backdateTransaction, type SampleContext } from './sampleTypes';

/** A string is a logged change; an object is an edit. */
type HistoryEvent = [daysAgo: number, partId: string, change: string | Partial<FieldsOf<'part'>>];

export async function seedSampleHistory({ transaction, rambler, boat }: SampleContext): Promise<void> {
  const alternatorId = rambler.getPartId('Alternator');
  const events: HistoryEvent[] = [
    [330, rambler.getPartId('Engine block'), 'Bored 0.030 over, decked and hot-tanked'],
    [310, alternatorId, { notes: 'Uses the short bracket from the donor. Belt is 10 mm longer than stock.' }],
    [240, rambler.getPartId('Rear axle'), 'Moved the spring perches in by 1.5 in'],
    [96, alternatorId, { priceCents: 12000, supplier: 'Hilltop Auto' }],
    [95, alternatorId, 'Rewound to 63 A, new brushes and front bearing'],
    [52, alternatorId, { status: 'installed', installDate: toCalendarDate(backdateTransaction(transaction, 52).now) }],
    [30, boat.getPartId('Propeller'), 'Two bent blades, sent out for repair'],
    [18, rambler.getPartId('Cylinder head'), 'Dropped off for hardened valve seats'],
    [6, rambler.getPartId('Carburettor'), 'Rebuilt, floats set to 5/16 in'],
  ];

  for (const [daysAgo, partId, change] of events) {
    const workDay = backdateTransaction(transaction, daysAgo);
    if (typeof change === 'string')
      await logModification(workDay, partId, { description: change, date: toCalendarDate(workDay.now) });
    else await updateParts(workDay, [partId], change);
  }
}
