import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { inProject } from '../../dev/environment';

const eslint = new ESLint({ cwd: inProject('.') });

test.each([
  ['mobile/components/order/tracker/X.tsx', '@/components/browse/catalog/Rating', true],
  ['mobile/components/order/tracker/X.tsx', '@/hooks/support/use-chat', false],
  ['mobile/components/ui/X.tsx', '@/lib/account/countries', false],
  ['mobile/components/console/X.tsx', './admin/AuditTrail', false],
  ['mobile/components/console/partner/X.tsx', '../admin/AuditTrail', false],
  ['mobile/components/console/admin/X.tsx', '@/components/console/ConsolePage', true],
  ['mobile/hooks/x.ts', './order/use-orders', false],
  ['mobile/hooks/order/x.ts', '@/components/ui', false],
  ['mobile/lib/order/x.ts', '@/hooks/use-api', false],
  ['mobile/stores/x.ts', '@/hooks/use-api', false],
  ['server/src/modules/checkout/x.ts', '../orders/command-order', true],
  ['server/src/modules/ledger/x.ts', '../orders/command-order', false],
  ['server/src/modules/partners/x.ts', '../admin/queues', false],
  ['server/src/modules/unranked/x.ts', '../people/users', false],
])('apps/%s may import %s: %s', async (file, imported, allowed) => {
  const [result] = await eslint.lintText(`import '${imported}';\n`, { filePath: `apps/${file}` });
  expect(result!.messages.map(({ ruleId }) => ruleId)).toEqual(allowed ? [] : ['no-restricted-imports']);
});
