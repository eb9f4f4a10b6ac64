import { Button } from './Button';
import { Card } from './Card';
import { Row, type RowProps } from './Row';

/** Names the file that a preview shows. */
export function ChosenFileCard({
  onChange,
  ...rowProps
}: Pick<RowProps, 'icon' | 'title' | 'subtitle'> & { onChange: () => unknown }) {
  return (
    <Card>
      <Row
        {...rowProps}
        trailing={<Button variant="link" label="Change" accessibilityLabel="Change file" onPress={onChange} />}
      />
    </Card>
  );
}
