import { z } from 'zod';

import { layoutRecord } from './layout';

/** What belongs to the porch and not to any one show. */
export const porchRecord = z.object({
  layout: layoutRecord.nullable(),
});
type Porch = z.infer<typeof porchRecord>;

export const EMPTY_PORCH: Porch = {
  layout: null,
};
