import { Card, Text } from '../../../components/ui';

export function AmountCard({ label, amount, hint }) {
  return (
    <Card variant="inverse" accessible className="gap-1">
      <Text variant="overline" tone="highlight">
        {label}
      </Text>
      <Text variant="display" tone="onInverse" tabular>
        {amount}
      </Text>
      {hint ? <Text tone="onInverseSecondary">{hint}</Text> : null}
    </Card>
  );
}
