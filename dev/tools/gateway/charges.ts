import { inTransaction, type Database, type PooledDatabase } from '@sesafar/database';
import type { Charge, Clock } from '../../../apps/server/src/outside';

export const channels = ['card', 'bank_transfer', 'qris'] as const;
export type Channel = (typeof channels)[number];

export type ChargeReport = Omit<Charge, 'paymentUrl'>;

export interface Callback {
  id: string;
  report: ChargeReport;
}

export interface SandboxCharge extends ChargeReport {
  description: string;
  expiresAt: string;
  returnUrl: string;
  callbacks: Callback[];
  refunds: { key: string; amountIdr: number; state: 'sent' | 'refused' }[];
  /** Its refunds stay pending for ever. */
  stuck?: true;
}

/** The sandbox's own books, against which tests can check the server's. */
export interface Charges {
  /** A reference that is known already keeps its charge. */
  add: (charge: SandboxCharge) => Promise<void>;
  read: (reference: string) => Promise<SandboxCharge | undefined>;
  list: () => Promise<SandboxCharge[]>;
  /** Saves what `change` does to the charge. Changes to one charge take turns. */
  edit: <Result>(reference: string, change: (charge: SandboxCharge) => Result) => Promise<Result | undefined>;
}

export function reportOf({ reference, state, amountIdr, channel }: ChargeReport): ChargeReport {
  return { reference, state, amountIdr, channel };
}

export function openCharges(db: PooledDatabase, clock: Clock): Charges {
  async function select({ $client }: Database, clause: string, ...values: string[]): Promise<SandboxCharge[]> {
    const { rows } = await $client.query<{ charge: SandboxCharge }>(
      `SELECT charge FROM dev_tools.charges ${clause}`,
      values,
    );
    return rows.map(({ charge }) =>
      charge.state === 'open' && new Date(charge.expiresAt) <= clock.now() ? { ...charge, state: 'expired' } : charge,
    );
  }

  return {
    async add(charge) {
      await db.$client.query('INSERT INTO dev_tools.charges VALUES ($1, $2) ON CONFLICT DO NOTHING', [
        charge.reference,
        charge,
      ]);
    },
    read: async (reference) => (await select(db, 'WHERE reference = $1', reference))[0],
    list: () => select(db, 'ORDER BY reference'),
    edit: (reference, change) =>
      inTransaction(db, async (tx) => {
        const [charge] = await select(tx, 'WHERE reference = $1 FOR UPDATE', reference);
        if (!charge) return undefined;
        const result = change(charge);
        await tx.$client.query('UPDATE dev_tools.charges SET charge = $2 WHERE reference = $1', [reference, charge]);
        return result;
      }),
  };
}
