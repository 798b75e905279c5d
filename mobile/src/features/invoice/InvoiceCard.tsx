import { Fragment } from 'react';
import { View } from 'react-native';

import { Card, DiamondDivider, Divider, IconText, Text, ValueRow } from '@/components';
import type { Invoice, InvoiceLine } from '@/lib/api/generated';
import { formatMoney, formatNumber } from '@/lib/formatting';

function InvoiceLineRows({ line }: { line: InvoiceLine }) {
  return (
    <View className="gap-1">
      <ValueRow variant="strong" label={line.title} value={formatNumber(line.amount)} />
      {line.items.map((item, index) => (
        <ValueRow
          key={index}
          variant="secondary"
          label={item.name}
          value={formatNumber(item.amount)}
        />
      ))}
      {!!line.note && <Text variant="secondary">{line.note}</Text>}
    </View>
  );
}

interface InvoiceCardProps {
  invoice: Pick<Invoice, 'lines' | 'totalAmount'>;
  /** Shown under the total, such as why it is out of date. */
  totalNote?: string;
}

/** The server's lines and estimated total. */
export function InvoiceCard({ invoice, totalNote }: InvoiceCardProps) {
  return (
    <Card>
      {invoice.lines.map((line, index) => (
        <Fragment key={line.stopId ?? line.kind}>
          {index > 0 && <Divider />}
          <InvoiceLineRows line={line} />
        </Fragment>
      ))}
      <DiamondDivider />
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">Estimated total</Text>
        <Text variant="title" color="accent">
          {formatMoney(invoice.totalAmount)}
        </Text>
      </View>
      {!!totalNote && <IconText icon="sync-outline" color="info" text={totalNote} />}
    </Card>
  );
}
