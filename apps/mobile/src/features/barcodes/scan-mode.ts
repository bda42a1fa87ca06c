import { z } from 'zod';
import type { Setting } from '../../database/use-setting';

export const SCAN_MODES = ['priceCheck', 'basket'] as const;
type ScanMode = (typeof SCAN_MODES)[number];

export const SCAN_MODE_SETTING: Setting<ScanMode> = {
  key: 'scanMode',
  schema: z.enum(SCAN_MODES),
  defaultValue: 'priceCheck',
};
