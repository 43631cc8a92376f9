import { createRequire } from 'node:module';

import type * as LocaleModule from '../../apps/mobile/src/i18n/locale';
import type * as MetricsModule from '../../apps/mobile/src/theme/metrics';
import type * as TypographyModule from '../../apps/mobile/src/theme/typography';

// Playwright compiles the app's package to CommonJS, whose named exports `import` cannot see.
const requireFromApp = createRequire(new URL('../../apps/mobile/src/', import.meta.url));

export const { LOCALES } = requireFromApp('./i18n/locale') as typeof LocaleModule;
export const { MAX_BAR_FONT_SCALE } = requireFromApp('./theme/metrics') as typeof MetricsModule;
export const { TYPOGRAPHY } = requireFromApp('./theme/typography') as typeof TypographyModule;
