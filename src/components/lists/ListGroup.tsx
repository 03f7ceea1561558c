import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '~/theme/tokens';
import { Card } from '../cards/Card';
import { Divider } from './Divider';

/** A bordered group that draws a divider between its direct children. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.list, paddingVertical: 0, gap: 0 },
});
