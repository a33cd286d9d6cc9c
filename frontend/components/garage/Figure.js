import { Card, Text } from '../kit';
import { layout } from './layout';

/** A labelled figure at the top of a tab, with one line for each of its `values`. */
export function Figure({ label, values }) {
  return (
    <Card style={layout.fill}>
      <Text variant="hint">{label}</Text>
      {values.map((value) => (
        <Text key={value} variant="subheader">
          {value}
        </Text>
      ))}
    </Card>
  );
}
